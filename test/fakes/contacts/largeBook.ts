import { seededChoice, seededFraction } from '../vendor/seeded.ts';
import { entry, type BookEntry } from './sampleBook.ts';

const GIVEN_NAMES =
  'Adébáyọ̀ Amina Aisha Bola Blessing Chinedu Chioma Ɗanladi Efe Emeka Fatima Gbenga Hauwa Ifeọma Ibrahim Jide Kẹ́mi Lami Musa Ngozi Olúwaṣeun Obinna Patience Rukayya Sani Tobi Uche Victor Wale Yusuf Zara';
const FAMILY_NAMES = "Abubakar Adéyẹmí Akpan Balogun Eze Garba Ƙanƙara Lawal Nwankwo O'Kane Okafor Ọ̀ṣun Umar Yakubu";
const REMARKS = ['', '', '', '', ' Church', ' (work)', ' MTN', ' Customer Ikeja', ' 2', ' 🙏🏾'];
const SPELLINGS = ['0803', '+234 806 ', '0802-', '234805', '0909 ', '+234 (0) 703 ', '813', '0701', '+44 770', '01 '];

function entryAt(place: number): BookEntry {
  const pick = <Choice>(what: string, choices: Choice[]) => seededChoice(`${what} ${place}`, choices);
  const name = `${pick('given', GIVEN_NAMES.split(' '))} ${pick('family', FAMILY_NAMES.split(' '))}${pick('remark', REMARKS)}`;
  const numbers = Array.from({ length: pick('count', [0, 1, 1, 1, 1, 1, 1, 2, 2, 3]) }, (_, index) => {
    const line = 1_000_000 + Math.floor(seededFraction(`line ${place} ${index}`) * 9_000_000);
    return `${pick(`spelling ${index}`, SPELLINGS)}${line}`;
  });
  return entry(place % 50 === 0 ? null : name, ...numbers);
}

/** The same made-up book every time. Each tenth entry is a SIM's copy of the one before. */
export function largeBook(size: number): BookEntry[] {
  return Array.from({ length: size }, (_, place) => {
    if (place % 10 !== 9) return entryAt(place);
    const { name, numbers } = entryAt(place - 1);
    return { name: name && [...name].slice(0, 14).join(''), numbers: numbers.slice(0, 1) };
  });
}
