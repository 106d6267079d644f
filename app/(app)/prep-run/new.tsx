import { RunEditor } from '../../../src/components/prepRun/RunEditor';

export default function NewPrepRunScreen() {
  return <RunEditor />;
}
