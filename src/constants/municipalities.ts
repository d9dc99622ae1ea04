// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- go:embed needs it under server/.
import municipalityData from '../../server/internal/municipalities/municipalities.json';

type Municipality = (typeof municipalityData)[number];

/** The 22 municipalities of French Guiana, by name. The server embeds the same file. */
export const municipalities: readonly Municipality[] = [...municipalityData].sort((first, second) =>
  first.name.localeCompare(second.name, 'fr'),
);

/** `code` is the INSEE code. Never show it: nine of them equal another municipality's postal code. */
export function getMunicipality(code: string): Municipality {
  const municipality = municipalities.find((candidate) => candidate.code === code);
  if (!municipality) throw new Error(`get municipality: unknown code ${code}`);
  return municipality;
}
