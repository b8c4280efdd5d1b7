import { router, type Href } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { focusCurrentItem } from './focus-current-item';
import { Group } from './group';
import { Icon, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Pressable } from './pressable';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

export interface MenuItem {
  label: string;
  icon?: IconComponent;
  destructive?: boolean;
  disabled?: boolean;
  href?: Href;
  onPress?: () => unknown;
}

/** `false` entries are skipped, so an item can be written as `canEdit && { … }`. */
type MenuItems = readonly (MenuItem | false)[];

/** A list of actions in a sheet, for a menu that opens from something other than `Menu`'s button. */
export function MenuSheet({ items, children, ...sheet }: SheetProps & { items: MenuItems }): ReactElement {
  function selectItem({ href, onPress }: MenuItem): void {
    sheet.onClose();
    if (href) router.navigate(href);
    onPress?.();
  }

  return (
    <Sheet {...sheet}>
      {children}
      <View ref={focusCurrentItem} role="menu" aria-label={sheet.title}>
        <Group>
          {items
            .filter((item) => item !== false)
            .map((item) => (
              <Pressable
                key={item.label}
                role="menuitem"
                disabled={item.disabled}
                onPress={() => selectItem(item)}
                outset
              >
                <Row gap="md" paddingY="lg">
                  {item.icon && <Icon icon={item.icon} tone={item.destructive ? 'negative' : 'primary'} />}
                  <Text tone={item.destructive ? 'negative' : 'text'}>{item.label}</Text>
                </Row>
              </Pressable>
            ))}
        </Group>
      </View>
    </Sheet>
  );
}

interface MenuProps {
  /** The button's name for screen readers. */
  label: string;
  /** The sheet's title. Defaults to `label`. */
  title?: string;
  icon?: IconComponent;
  items: MenuItems;
}

/** An icon button that opens a list of actions. Renders nothing without items. */
export function Menu({ label, title = label, icon = Ellipsis, items }: MenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!items.some(Boolean)) return null;
  return (
    <>
      <IconButton label={label} icon={icon} onPress={() => setIsOpen(true)} />
      <MenuSheet title={title} items={items} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
