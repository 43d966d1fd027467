import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from 'react-native-paper';

import { ErrorText } from './ErrorText';

interface ActionButtonProps {
  label: string;
  mode?: ButtonProps['mode'];
  onPress(): Promise<void>;
}

export function ActionButton({ label, mode, onPress }: ActionButtonProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: onPress });
  return (
    <>
      <Button
        mode={mode ?? 'outlined'}
        loading={isPending}
        disabled={isPending}
        onPress={() => mutate()}
      >
        {label}
      </Button>
      <ErrorText error={error} />
    </>
  );
}
