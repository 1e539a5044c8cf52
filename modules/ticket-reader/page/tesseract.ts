import type { Engine, Recognition, Strip } from '../ocr/engine';
import { embeddedFile } from './bytes';

interface Recognizer {
  Init(dataFolder: string, language: string, engineMode: number): number;
  SetVariable(name: string, value: string): boolean;
  SetPageSegMode(mode: number): void;
  SetImageFile(): number;
  GetUTF8Text(): string;
  MeanTextConf(): number;
}

interface Core {
  FS: { writeFile(path: string, bytes: Uint8Array): void };
  TessBaseAPI: new () => Recognizer;
}

interface CoreOptions {
  instantiateWasm(imports: WebAssembly.Imports, use: (made: WebAssembly.Instance) => void): void;
}

/** Defined by tesseract.js-core's own script, which `buildPage` puts before this one. */
declare const TesseractCore: (options: CoreOptions) => Promise<Core>;

const LSTM_ONLY = 1;
const RAW_LINE = 13;
/** Where `SetImageFile` looks. */
const IMAGE_PATH = '/input';

async function loadCore(): Promise<Core> {
  const compiled = await WebAssembly.compile(await embeddedFile('engine'));
  return new Promise((resolve, reject) => {
    TesseractCore({
      instantiateWasm: (imports, use) =>
        WebAssembly.instantiate(compiled, imports).then(use, reject),
    }).then(resolve, reject);
  });
}

async function loadRecognizer(core: Core, language: 'jpn' | 'eng'): Promise<Recognizer> {
  core.FS.writeFile(`/${language}.traineddata`, new Uint8Array(await embeddedFile(language)));
  const recognizer = new core.TessBaseAPI();
  if (recognizer.Init('/', language, LSTM_ONLY) !== 0) throw new Error(`Cannot load ${language}`);
  recognizer.SetPageSegMode(RAW_LINE);
  // Strips are always black on white, so trying them inverted would only take time.
  recognizer.SetVariable('tessedit_do_invert', '0');
  return recognizer;
}

function greymapFile({ width, height, greys }: Strip): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + greys.length);
  file.set(header);
  file.set(greys, header.length);
  return file;
}

export async function startTesseract(): Promise<Engine> {
  const core = await loadCore();
  const japanese = await loadRecognizer(core, 'jpn');
  const latin = await loadRecognizer(core, 'eng');

  function read(recognizer: Recognizer, strip: Strip): Recognition {
    core.FS.writeFile(IMAGE_PATH, greymapFile(strip));
    recognizer.SetImageFile();
    const text = recognizer.GetUTF8Text().normalize('NFKC').replace(/\s/g, '');
    return { text, confidence: recognizer.MeanTextConf() };
  }

  return {
    readJapanese: (strip) => read(japanese, strip),
    readLatin(strip, alphabet) {
      latin.SetVariable('tessedit_char_whitelist', alphabet);
      return read(latin, strip);
    },
  };
}
