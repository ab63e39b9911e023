import { IconTile, InitialTile } from '@/components/common/Tile';

/** `personName` is null for a deleted person. */
export function PartnerTile({ personName }: { personName: string | null }) {
  return personName === null ? <IconTile icon="person" tone="neutral" /> : <InitialTile text={personName} />;
}
