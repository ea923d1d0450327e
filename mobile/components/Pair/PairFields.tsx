import { parseConnectorAddress } from '@rowpad/protocol/address';
import { MAX_DEVICE_NAME_LENGTH, PAIRING_CODE_LENGTH } from '@rowpad/protocol/limits';
import { Controller, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { text } from '@/text';

import { ADDRESS_INPUT_PROPS } from './addressInputProps';
import { PairingCodeInput } from './PairingCodeInput';
import type { PairValues } from './usePairScreen';

const RULES = {
  address: {
    validate: (value: string) => Boolean(parseConnectorAddress(value)) || text.pair.addressInvalid,
  },
  code: {
    validate: (value: string) => value.length === PAIRING_CODE_LENGTH || text.pair.codeIncomplete,
  },
  deviceName: { validate: (value: string) => value.trim() !== '' || text.pair.nameMissing },
};

interface PairFieldsProps {
  form: UseFormReturn<PairValues>;
  onSubmit(): void;
}

export function PairFields({ form, onSubmit }: PairFieldsProps) {
  return (
    <Card>
      <Controller
        control={form.control}
        name="address"
        rules={RULES.address}
        render={({ field, fieldState }) => (
          <TextField
            {...ADDRESS_INPUT_PROPS}
            ref={field.ref}
            label={text.pair.address}
            placeholder={text.pair.addressExample}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('code')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="code"
        rules={RULES.code}
        render={({ field, fieldState }) => (
          <Field label={text.pair.code} hint={text.pair.codeHint} error={fieldState.error?.message}>
            <PairingCodeInput
              ref={field.ref}
              value={field.value}
              hasError={fieldState.invalid}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={form.control}
        name="deviceName"
        rules={RULES.deviceName}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={text.pair.name}
            hint={text.pair.nameHint}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={MAX_DEVICE_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="name"
            selectTextOnFocus
            returnKeyType="go"
            onSubmitEditing={() => onSubmit()}
          />
        )}
      />
    </Card>
  );
}
