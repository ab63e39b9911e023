import { AppText } from './AppText';

export function Footnote({ text }: { text: string }) {
  return (
    <AppText isCentered variant="caption" color="secondary">
      {text}
    </AppText>
  );
}
