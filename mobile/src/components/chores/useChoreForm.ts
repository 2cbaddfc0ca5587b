import type { Frequency } from '@evenhouse/core/chores/schedule';
import {
  choreDetailsSchema,
  createChore,
  deleteChore,
  updateChore,
  type Chore,
  type ChoreDetails,
} from '@evenhouse/core/contracts/chores';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm, type Form } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { confirm } from '../ui/confirm';
import { toast, toastError } from '../ui/toast';
import { SUGGESTIONS } from './suggestions';

interface ChoreValues {
  name: string;
  description: string;
  frequency: Frequency;
  startDate: string;
  rotation: string[];
  skipped: string[];
  active: boolean;
  /** Set once the admin has chosen whose turn it is. Until then the turn is left where it is. */
  turnUserId: string | null;
}

function suggested(key?: string): Pick<ChoreValues, 'name' | 'description' | 'frequency'> {
  const suggestion = SUGGESTIONS.find((candidate) => candidate.key === key);
  if (!suggestion) return { name: '', description: '', frequency: 'weekly' };
  return {
    name: t(`chores.suggestions.${suggestion.key}.name`),
    description: t(`chores.suggestions.${suggestion.key}.description`),
    frequency: suggestion.frequency,
  };
}

function valuesOf({
  name,
  description,
  frequency,
  startDate,
  rotation,
  skipped,
  active,
}: Chore): ChoreValues {
  return {
    name,
    description: description ?? '',
    frequency,
    startDate,
    rotation,
    skipped,
    active,
    turnUserId: null,
  };
}

function toDetails({ turnUserId, rotation, skipped, ...values }: ChoreValues): ChoreDetails {
  const seat = rotation.findIndex((userId) => userId === turnUserId);
  return {
    ...values,
    rotation,
    skipped: skipped.filter((userId) => rotation.includes(userId)),
    currentIndex: seat < 0 ? undefined : seat,
  };
}

interface ChoreForm {
  form: Form<ChoreValues>;
  askToDelete: (chore: Chore) => Promise<void>;
}

export function useChoreForm(chore?: Chore, suggestion?: string): ChoreForm {
  const navigation = useAppNavigation();
  const { activeMembers, today } = useHouse();
  const { requestOnce } = useNotificationPermission();
  const creating = useApiMutation(createChore);
  const updating = useApiMutation(updateChore);
  const deleting = useApiMutation(deleteChore);
  const save = useSaveRecord<ChoreDetails>(chore, {
    create: (details, clientId) => creating.mutateAsync({ body: { ...details, clientId } }),
    update: (details, { id, version }) =>
      updating.mutateAsync({ params: { id }, body: { ...details, version } }),
  });

  const rotation = activeMembers.map(({ userId }) => userId);
  const blank = { startDate: today, rotation, skipped: [], active: true, turnUserId: null };
  const form: Form<ChoreValues> = useForm({
    initial: chore ? valuesOf(chore) : { ...blank, ...suggested(suggestion) },
    schema: choreDetailsSchema,
    toInput: toDetails,
    onSubmit: async (details) => {
      const { id } = await save(details);
      leave(() => navigation.popTo('Home', { screen: 'Chores', params: { choreId: id } }));
      if (!chore) void requestOnce();
    },
  });
  const leave = useLeaveGuard(form.dirty);

  const askToDelete = async ({ id, name }: Chore): Promise<void> => {
    const confirmed = await confirm({
      title: t('chores.editor.deleteTitle', { chore: name }),
      message: t('chores.editor.deleteMessage'),
      confirmLabel: t('chores.editor.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await deleting.mutateAsync({ params: { id } }).then(() => {
      leave(() => navigation.popTo('Home', { screen: 'Chores' }));
      toast({ message: t('chores.editor.deleted', { chore: name }) });
    }, toastError);
  };

  return { form, askToDelete };
}
