import { printAsync } from 'expo-print';

export interface Printer {
  printHtml(html: string): Promise<void>;
}

export const printer: Printer = {
  printHtml: (html) => printAsync({ html }),
};
