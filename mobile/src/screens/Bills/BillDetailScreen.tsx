import { reviewReason, sharesOf } from '@evenhouse/core/bills/ownSplit';
import type { Bill } from '@evenhouse/core/contracts/bills';
import type { ReactElement } from 'react';
import { BillDangerZone } from '../../components/bills/BillDangerZone';
import { BillFacts } from '../../components/bills/BillFacts';
import { BillHeadline } from '../../components/bills/BillHeadline';
import { ShareList } from '../../components/bills/ShareList';
import { useBillActions } from '../../components/bills/useBillActions';
import { WithBill } from '../../components/bills/WithBill';
import { PhotoThumb } from '../../components/photos/PhotoThumb';
import { Button } from '../../components/ui/Button';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { toastError } from '../../components/ui/toast';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation, useParams } from '../../navigation';

function BillDetail({ bill }: { bill: Bill }): ReactElement {
  const navigation = useAppNavigation();
  const { activeMembers } = useHouse();
  const { restore } = useBillActions(bill);
  const activeIds = activeMembers.map(({ userId }) => userId);
  const params = { billId: bill.id };
  const toSplit = !bill.deleted && !bill.expenseId;
  const review = toSplit && reviewReason(bill.ownSplit, bill.amountMinor, activeIds);

  const edit = !bill.deleted && !bill.paidAt && (
    <HeaderButton
      icon="create-outline"
      label={t('common.edit')}
      spokenLabel={t('bills.editor.editTitle')}
      onPress={() => navigation.navigate('BillEditor', params)}
    />
  );
  const nextStep = toSplit && (
    <Button
      label={t(bill.paidAt ? 'bills.splitNow' : 'bills.markPaid')}
      onPress={() => navigation.navigate('BillPayment', params)}
    />
  );

  return (
    <Screen title={t('bills.detail.title')} actions={edit} footer={nextStep}>
      {bill.deleted && (
        <Notice
          tone="warning"
          message={t('bills.detail.isDeleted')}
          action={{ label: t('bills.detail.restore'), onPress: () => restore().catch(toastError) }}
        />
      )}
      <BillHeadline bill={bill} />
      {review && <Notice tone="warning" message={t(`errors.${review}`)} />}
      <BillFacts bill={bill} />
      {bill.photoUrl && (
        <PhotoThumb url={bill.photoUrl} label={t('bills.detail.photo', { bill: bill.name })} />
      )}
      {toSplit && <ShareList shares={sharesOf(bill, activeIds)} />}
      {!bill.deleted && <BillDangerZone bill={bill} />}
    </Screen>
  );
}

export function BillDetailScreen(): ReactElement {
  const { billId } = useParams<'BillDetail'>();
  return <WithBill id={billId}>{(bill) => <BillDetail bill={bill} />}</WithBill>;
}
