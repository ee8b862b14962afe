import { seededChoice } from './seeded.ts';

const GIVEN_NAMES = [
  'Adaeze',
  'Babatunde',
  'Chinedu',
  'Ɗanjuma',
  'Efosa',
  'Folake',
  'Hauwa',
  'Ibrahim',
  'Imaobong',
  'Ngozi',
  'Ọlá',
  'Terver',
];
const SURNAMES = ['Sample', 'Example', 'Specimen', 'Testcase'];
const STREETS = ['4 Sample Close', '17 Example Road', '23 Specimen Avenue', 'Flat 2, 108 Testcase Crescent'];

export function sampleName(number: string): string {
  return `${seededChoice(number, GIVEN_NAMES)} ${seededChoice(`${number} surname`, SURNAMES)}`;
}

export function sampleAddress(number: string): string {
  return `${seededChoice(`${number} street`, STREETS)}, Sample Town`;
}
