import type { NoticeSubject, NoticeTarget } from '@evenhouse/core/contracts/notifications';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { navigationRef, type StackParams } from '../../navigation';
import { useCurrentHouse } from '../../stores/currentHouse';

const useWanted = create<{ subject: NoticeSubject | null }>(() => ({ subject: null }));

function showTab(tab: StackParams['Home']): void {
  navigationRef.dispatch(StackActions.popTo('Home', tab));
}

function showSubject({ type, id }: NoticeSubject): void {
  switch (type) {
    case 'expense':
      return id
        ? navigationRef.navigate('ExpenseDetail', { expenseId: id })
        : showTab({ screen: 'Expenses' });
    case 'bill':
      return id
        ? navigationRef.navigate('BillDetail', { billId: id })
        : showTab({ screen: 'Bills' });
    case 'chore':
      return showTab({ screen: 'Chores', params: { choreId: id ?? undefined } });
    case 'todo':
      return showTab({ screen: 'Todos' });
    case 'chat':
      return showTab({ screen: 'Chat' });
    case 'balances':
      return navigationRef.navigate('Balances');
    case 'house':
      return navigationRef.navigate('HouseInfo');
  }
}

/** Opens a notice's subject, in whichever of the user's houses it is. */
export function openNotice({ houseId, subject }: NoticeTarget): void {
  useCurrentHouse.getState().select(houseId);
  useWanted.setState({ subject });
}

/** Navigates in an effect, because a change of house first replaces every screen. */
export function useNoticeNavigation(): void {
  const subject = useWanted((wanted) => wanted.subject);
  useEffect(() => {
    if (!subject) return;
    useWanted.setState({ subject: null });
    showSubject(subject);
  }, [subject]);
}
