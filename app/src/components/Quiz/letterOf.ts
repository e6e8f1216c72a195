export const letterOf = (option: number) => 'ABCD'.charAt(option);
