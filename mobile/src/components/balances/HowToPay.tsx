import type { Transfer } from '@evenhouse/core/contracts/balances';
import { listPaymentDetails } from '@evenhouse/core/contracts/paymentDetails';
import { sepaQrText, spacedIban } from '@evenhouse/core/ledger/sepaQr';
import { toAmountText } from '@evenhouse/core/money/formatMoney';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useHouse } from '../../hooks/useHouse';
import { currentLocale, t } from '../../locales';
import { copyText } from '../../services/clipboard';
import { space } from '../../theme';
import { Group } from '../ui/Group';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { QrCode } from '../ui/QrCode';
import { Row } from '../ui/Row';

function CopyRow({
  label,
  shown,
  copied = shown,
}: {
  label: string;
  shown: string;
  copied?: string;
}): ReactElement {
  const copy = (
    <IconButton
      icon="copy-outline"
      variant="tinted"
      label={t('balances.copyField', { label })}
      onPress={() => copyText(copied)}
    />
  );
  return <Row title={shown} subtitle={label} action={copy} />;
}

export function HowToPay({
  transfer,
  onAddDetails,
}: {
  transfer: Transfer;
  onAddDetails: () => void;
}): ReactElement {
  const { house, me, money, nameOf } = useHouse();
  const { amountMinor, toUserId } = transfer;
  const everyone = useApiQuery(listPaymentDetails).data?.items;
  const { iban, accountHolder, note } = everyone?.find(({ userId }) => userId === toUserId) ?? {};
  const name = accountHolder ?? nameOf(toUserId);
  const qrText =
    iban &&
    sepaQrText({ name, iban, amountMinor, currency: house.currency, reference: house.name });
  const hasNone = everyone && !iban && !note;
  const isMine = toUserId === me.userId;
  return (
    <Group note={hasNone && !isMine ? t('balances.noDetails', { name }) : undefined}>
      <CopyRow
        label={t('balances.amount')}
        shown={money(amountMinor)}
        copied={toAmountText(amountMinor, house.currency, currentLocale())}
      />
      {iban ? (
        <CopyRow label={t('balances.details.iban')} shown={spacedIban(iban)} copied={iban} />
      ) : null}
      {iban && accountHolder ? (
        <CopyRow label={t('balances.details.accountHolder')} shown={accountHolder} />
      ) : null}
      {note ? <CopyRow label={t('balances.details.note')} shown={note} /> : null}
      {hasNone && isMine && (
        <Row icon="card-outline" title={t('balances.addDetails')} onPress={onAddDetails} />
      )}
      {qrText ? (
        <View style={styles.code}>
          <QrCode value={qrText} label={t('balances.qrLabel')} size={168} />
          <Label variant="small" tone="muted" align="center">
            {t('balances.qrHint')}
          </Label>
        </View>
      ) : null}
    </Group>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
