import type { ReactElement } from 'react';
import { pressCalculatorKey } from '../../../stores/calculatorStore';
import { ScrollBody } from '../../frame';
import { CalculatorDisplay } from './CalculatorDisplay';
import { Keypad } from './Keypad';
import { Shortcuts } from './Shortcuts';
import { UseResult } from './UseResult';

export function CalculatorTab(): ReactElement {
  return (
    <ScrollBody>
      <CalculatorDisplay />
      <Shortcuts />
      <Keypad onKey={pressCalculatorKey} />
      <UseResult />
    </ScrollBody>
  );
}
