const MIN_PHONE_DIGIT_COUNT = 3;

export function isBlankOrDialable(phone: string): boolean {
  return phone === '' || phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}
