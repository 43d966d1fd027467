import type { ReactElement } from 'react';

import { CropEditor } from '@components/organisms/twinFrame/CropEditor';
import { RecordScreen } from '@components/templates/RecordScreen';
import { useComparison } from '@hooks/useRemake';
import type { ScreenProps } from '@navigation/routes';

export function CropEditorScreen({ route }: ScreenProps<'CropEditor'>): ReactElement {
  const query = useComparison(route.params.remakeId);
  return (
    <RecordScreen query={query}>
      {comparison => <CropEditor comparison={comparison} />}
    </RecordScreen>
  );
}
