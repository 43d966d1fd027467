import type { ReactElement } from 'react';

import { AlignmentEditor } from '@components/organisms/twinFrame/AlignmentEditor';
import { RecordScreen } from '@components/templates/RecordScreen';
import { useComparison } from '@hooks/useRemake';
import type { ScreenProps } from '@navigation/routes';

export function AlignmentEditorScreen({ route }: ScreenProps<'AlignmentEditor'>): ReactElement {
  const query = useComparison(route.params.remakeId);
  return (
    <RecordScreen query={query}>
      {comparison => <AlignmentEditor comparison={comparison} />}
    </RecordScreen>
  );
}
