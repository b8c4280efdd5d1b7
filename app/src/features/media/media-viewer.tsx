import type { MediaFile } from '@forum/core/features/media/tables';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/icon-button';
import { Row, Stack } from '@/ui/layout';
import { Overlay } from '@/ui/overlay';
import { Text, TextSlot } from '@/ui/text';
import { ThemeProvider } from '@/ui/theme';
import { GestureSurface, type GestureSurfaceHandle } from './viewer/gesture-surface';
import type { Swipe } from './viewer/gesture-tracker';
import { ZoomablePhoto } from './viewer/zoomable-photo';

interface MediaViewerProps {
  /** A `mediaItems` row, or the result of an upload. */
  file: MediaFile;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Called for a sideways swipe. */
  onNavigate?: (direction: 'previous' | 'next') => void;
  /** Buttons at the top right. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** Shown for a file that is not a photo. */
  children?: ReactNode;
}

function ViewerContent({
  file,
  title,
  subtitle,
  onClose,
  onNavigate,
  actions,
  footer,
  children,
}: MediaViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const photo = useRef<GestureSurfaceHandle>(null);
  const [viewport, setViewport] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  const isPhoto = file.kind === 'photo';
  const handleSwipe = (swipe: Swipe): void => (swipe === 'dismiss' ? onClose() : onNavigate?.(swipe));

  return (
    <Stack grow background="background">
      <Stack background="background" style={[sidePadding, { paddingTop: insets.top }]}>
        <Row gap="sm" padding="sm">
          <IconButton label="Close" icon={X} tone="text" onPress={onClose} />
          <Stack grow>
            <Text weight="medium" headingLevel={2} numberOfLines={1}>
              {title}
            </Text>
            <TextSlot variant="small" tone="muted" numberOfLines={1}>
              {subtitle}
            </TextSlot>
          </Stack>
          {isPhoto && <IconButton label="Zoom" icon={ZoomIn} tone="text" onPress={() => photo.current?.toggleZoom()} />}
          {actions}
        </Row>
      </Stack>
      <Stack grow justify="center" onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        {isPhoto ? (
          <ZoomablePhoto key={file.id} ref={photo} file={file} viewport={viewport} onSwipe={handleSwipe} />
        ) : (
          <>
            <GestureSurface contentSize={file} viewport={viewport} onSwipe={handleSwipe} />
            {children}
          </>
        )}
      </Stack>
      <Stack background="background" style={[sidePadding, { paddingBottom: insets.bottom }]}>
        {footer}
      </Stack>
    </Stack>
  );
}

/** Shows a file full screen, on a dark background in either theme. Mount it only while it is open. */
export function MediaViewer(props: MediaViewerProps): ReactElement {
  return (
    <Overlay label={props.file.kind === 'photo' ? 'Photo' : 'Video'} onClose={props.onClose}>
      <StatusBar style="light" />
      <ThemeProvider scheme="dark">
        <ViewerContent {...props} />
      </ThemeProvider>
    </Overlay>
  );
}
