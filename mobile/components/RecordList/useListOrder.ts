import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { useSettings } from '@/context/SettingsContext';

/** Whether a form's list is reversed, which is remembered across launches. */
export function useListOrder(connectionId: string, formId: string) {
  const listId = `${connectionId}/${formId}`;
  const listIds = useSettings((settings) => settings.newestFirstLists);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const isDescending = listIds.includes(listId);

  function toggleOrder() {
    const newestFirstLists = isDescending
      ? listIds.filter((id) => id !== listId)
      : [...listIds, listId];
    void runStorageCommand(() => updateSettings({ newestFirstLists }));
  }

  return { isDescending, toggleOrder };
}
