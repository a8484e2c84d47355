import { render, screen } from '@testing-library/react-native';

import { Field } from '../field';

describe('Field', () => {
  it('shows its error in place of its hint', () => {
    render(
      <Field label="Tag" hint="Short" error="Enter a tag.">
        {null}
      </Field>,
    );

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a tag.');
    expect(screen.queryByText('Short')).not.toBeOnTheScreen();
  });

  it('shows its hint while it is valid', () => {
    render(
      <Field label="Tag" hint="Short">
        {null}
      </Field>,
    );

    expect(screen.getByText('Short')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
