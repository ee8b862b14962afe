import { formatMeterToken } from '@shikena/domain/meterToken';
import type { OrderReceipt } from '@shikena/domain/receipt';
import type { ReactNode } from 'react';
import { Card } from '../Common/Card';
import { CopyableValue } from '../Common/CopyableValue';

/** The tokens or PINs that an order delivered, each with its own Copy. */
export function Goods({ order: { token, units, extraTokens = [], pins = [] } }: { order: OrderReceipt }): ReactNode {
  const goods = [
    ...(token ? [{ label: 'Token', token, detail: units && `Units: ${units}` }] : []),
    ...extraTokens.map((extra) => ({ ...extra, detail: undefined })),
  ].map(({ label, token: value, detail }) => ({
    label,
    value,
    detail,
    shown: formatMeterToken(value),
    copyLabel: `Copy ${label.toLowerCase()}`,
  }));
  const examPins = pins.map(({ pin, serial }, index) => {
    const label = pins.length > 1 ? `PIN ${index + 1}` : 'PIN';
    return { label, value: pin, detail: serial && `Serial: ${serial}`, copyLabel: `Copy ${label}` };
  });
  return [...goods, ...examPins].map((item) => (
    <Card key={item.value}>
      <CopyableValue {...item} />
    </Card>
  ));
}
