import { AxiosError, type AxiosResponse } from 'axios';
import { createFormControl } from 'react-hook-form';

import { ApiError } from './api-error';
import { getErrorMessage, setFormErrors } from './error-messages';

function createApiError(data: object): ApiError {
  return new ApiError(new AxiosError('', '', undefined, undefined, { data } as AxiosResponse));
}

function getFormErrorCalls(fields: object) {
  const { getValues } = createFormControl({ defaultValues: { title: '', price: '' } });
  const setError = jest.fn();
  const error = createApiError({ code: 'invalid_input', fields });
  setFormErrors({ getValues, setError }, error, { priceCents: 'price' });
  return setError.mock.calls.map(([name, { message }]) => [name, message]);
}

describe('getErrorMessage', () => {
  it('translates an error code', () => {
    expect(getErrorMessage(createApiError({ code: 'sold_out' }))).toBe('Just sold out');
  });

  it.each([
    ['an unknown code', createApiError({ code: 'added_later' })],
    ['an error from outside the API', new TypeError('value is undefined')],
  ])('gives a general message for %s', (_name, error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong on our side. Try again in a moment.');
  });
});

describe('setFormErrors', () => {
  it('puts a violation on the field of the same name', () => {
    expect(getFormErrorCalls({ title: { reason: 'too_long', limit: 80 } })).toEqual([
      ['title', 'At most 80 characters.'],
    ]);
  });

  it('writes a limit in cents as a price on the mapped field', () => {
    expect(getFormErrorCalls({ priceCents: { reason: 'too_large', limit: 700 } })).toEqual([
      ['price', 'At most 7.00\u00A0€.'],
    ]);
  });

  it('puts a violation of a field that the form lacks on the root', () => {
    expect(getFormErrorCalls({ photoId: { reason: 'invalid' } })).toEqual([
      ['root', 'Some details are incorrect. Check them and try again.'],
    ]);
  });
});
