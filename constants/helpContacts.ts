export interface HelpContact {
  id: 'counselling' | 'jka' | 'nationalCentre' | 'families';
  /** The service's own name, which is Japanese in both languages. */
  name: string;
  phone?: string;
  url?: string;
}

export const HELP_CONTACTS: readonly HelpContact[] = [
  {
    id: 'counselling',
    name: '公営競技ギャンブル依存症カウンセリングセンター',
    phone: '0120-321-153',
    url: 'https://www.koeikyogi.jp/addiction/index.html',
  },
  { id: 'jka', name: 'JKA お客様相談コーナー', phone: '03-4226-3522' },
  { id: 'nationalCentre', name: '依存症対策全国センター', url: 'https://www.ncasa-japan.jp/' },
  { id: 'families', name: 'ギャンブル依存症問題を考える会', url: 'https://scga.jp/' },
];
