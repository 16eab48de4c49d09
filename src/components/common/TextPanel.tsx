import { AppText } from './AppText';
import { Overline } from './Overline';
import { Panel } from './Panel';

export function TextPanel({ title, text }: { title: string; text: string }) {
  return (
    <Panel className="gap-2 p-4">
      <Overline text={title} />
      <AppText>{text}</AppText>
    </Panel>
  );
}
