import {
  billDetailsSchema,
  createBill,
  updateBill,
  type Bill,
  type BillDetails,
} from '@evenhouse/core/contracts/bills';
import { shiftDay } from '@evenhouse/core/dates/days';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm, type Form } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useBillSplit, type SplitValues } from './useBillSplit';

type PlainValues = Pick<
  Bill,
  'name' | 'dueDate' | 'recurrence' | 'remindDaysBefore' | 'category' | 'photoUrl'
>;

function valuesOf({
  name,
  dueDate,
  recurrence,
  remindDaysBefore,
  category,
  photoUrl,
}: Bill): PlainValues {
  return { name, dueDate, recurrence, remindDaysBefore, category, photoUrl };
}

function blankValues(today: string): PlainValues {
  return {
    name: '',
    dueDate: shiftDay(today, 7),
    recurrence: 'monthly',
    remindDaysBefore: 2,
    category: 'utilities',
    photoUrl: null,
  };
}

interface BillForm {
  form: Form<PlainValues & SplitValues>;
  peopleChanged: boolean;
}

export function useBillForm(bill?: Bill): BillForm {
  const { today } = useHouse();
  const { requestOnce } = useNotificationPermission();
  const split = useBillSplit(bill);
  const creating = useApiMutation(createBill);
  const updating = useApiMutation(updateBill);
  const save = useSaveRecord<BillDetails>(bill, {
    create: (details, clientId) => creating.mutateAsync({ body: { ...details, clientId } }),
    update: (details, { id, version }) =>
      updating.mutateAsync({ params: { id }, body: { ...details, version } }),
  });

  const form: BillForm['form'] = useForm({
    initial: { ...(bill ? valuesOf(bill) : blankValues(today)), ...split.initial },
    schema: billDetailsSchema,
    toInput: (values, tools) => ({ ...values, ...split.read(values, tools) }),
    onSubmit: async (details) => {
      await save(details);
      leave();
      if (!bill) void requestOnce();
    },
  });
  const leave = useLeaveGuard(form.dirty);

  return { form, peopleChanged: split.peopleChanged };
}
