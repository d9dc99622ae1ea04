import { fireEvent, render, screen } from '@testing-library/react-native';

import { MunicipalitySheet } from './municipality-sheet';

function searchMunicipalities(searchQuery: string) {
  render(<MunicipalitySheet isOpen value={null} onChange={jest.fn()} onClose={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Search for a municipality'), searchQuery);
}

it.each([
  ['SAUL', 'Saül'],
  ['saint laurent', 'Saint-Laurent-du-Maroni'],
])('narrows the search "%s" to %s', (searchQuery, expectedName) => {
  searchMunicipalities(searchQuery);

  expect(screen.getByRole('radio')).toHaveTextContent(expectedName, { exact: false });
});

it('says when no municipality matches', () => {
  searchMunicipalities('Paris');

  expect(screen.getByText('No municipality has this name. Check the spelling.')).toBeOnTheScreen();
});
