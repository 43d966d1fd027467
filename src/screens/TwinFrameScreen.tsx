import type { ReactElement } from 'react';

import { TwinFrameActions } from '@components/organisms/twinFrame/TwinFrameActions';
import { TwinFrameHeader } from '@components/organisms/twinFrame/TwinFrameHeader';
import { TwinFrameView } from '@components/organisms/twinFrame/TwinFrameView';
import { RecordScreen } from '@components/templates/RecordScreen';
import { useComparison } from '@hooks/useRemake';
import type { ScreenProps } from '@navigation/routes';

export function TwinFrameScreen({ route }: ScreenProps<'TwinFrame'>): ReactElement {
  const query = useComparison(route.params.remakeId);
  return (
    <RecordScreen query={query}>
      {comparison => (
        <>
          <TwinFrameHeader comparison={comparison} />
          <TwinFrameView key={comparison.remake.id} comparison={comparison} />
          <TwinFrameActions comparison={comparison} />
        </>
      )}
    </RecordScreen>
  );
}
