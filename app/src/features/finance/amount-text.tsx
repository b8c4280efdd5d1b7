import { formatMoney, formatSignedAmount } from '@forum/core/features/finance/money/format-money';
import type { MinorUnits } from '@forum/core/features/finance/money/minor-units';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '@/ui/text';

interface AmountProps extends TextProps {
  minor: MinorUnits;
  currency: string;
}

/** Text for a figure, which never wraps to make room for its label. */
export function AmountText(props: TextProps): ReactElement {
  return <Text weight="medium" tabular style={styles.figure} {...props} />;
}

export function MoneyText({ minor, currency, ...props }: AmountProps): ReactElement {
  return <AmountText {...props}>{formatMoney(minor, currency)}</AmountText>;
}

export function BalanceText({ minor, currency, ...props }: AmountProps): ReactElement {
  if (minor === 0) {
    return (
      <AmountText weight="regular" tone="muted" {...props}>
        Settled
      </AmountText>
    );
  }
  return (
    <AmountText tone={minor > 0 ? 'positive' : 'negative'} {...props}>
      {formatSignedAmount(minor, currency)}
    </AmountText>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 0 } });
