import type { FormDefinition } from '@rowpad/protocol/form';

import { getQueuedTag } from '@/components/Connections/getConnectionTags';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag, TagRow } from '@/components/ui/Tag';
import { text } from '@/text';

interface FormCardProps {
  form: FormDefinition;
  unsentCount: number;
  isRaised: boolean;
  onOpen(): void;
}

export function FormCard({ form, unsentCount, isRaised, onOpen }: FormCardProps) {
  const queuedTag = getQueuedTag(unsentCount);
  return (
    <Card isFlush isRaised={isRaised}>
      <ListRow
        icon={form.subForms.length > 0 ? 'documents-outline' : 'document-text-outline'}
        title={form.name}
        subtitle={form.table}
        onPress={onOpen}
      >
        <TagRow>
          <Tag
            icon={`phone-${form.orientation}-outline`}
            label={text.forms.orientation[form.orientation]}
          />
          <Tag label={text.forms.version(form.version)} />
          {form.readOnly && <Tag icon="eye-outline" label={text.common.readOnly} tone="info" />}
          {queuedTag && <Tag {...queuedTag} />}
        </TagRow>
      </ListRow>
    </Card>
  );
}
