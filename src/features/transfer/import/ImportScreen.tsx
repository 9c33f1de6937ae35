import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../state/navigation';
import { DoneStep } from './DoneStep';
import { MappingStep } from './MappingStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen(): ReactNode {
  const navigation = useAppNavigation();
  const flow = useImportFlow();
  const { step } = flow;

  // The native stack reports a back swipe as POP, which goes back one step and not out of the flow.
  usePreventRemove(step.name === 'mapping' || step.name === 'review', ({ data: { action } }) => {
    if (action.type === 'POP') flow.goToPreviousStep();
    else navigation.dispatch(action);
  });

  switch (step.name) {
    case 'start':
      return <StartStep flow={flow} />;
    case 'mapping':
      return <MappingStep flow={flow} step={step} />;
    case 'review':
      return <ReviewStep flow={flow} step={step} />;
    case 'done':
      return <DoneStep flow={flow} step={step} />;
  }
}
