import type { Engine, Recognition, Strip } from '../ocr/engine';
import { NUMBER_ALPHABET } from '../ocr/spelling';
import { embeddedFile } from './bytes';

interface Recognizer {
  Init(dataFolder: string, language: string, engineMode: number, configPath: string): number;
  SetVariable(name: string, value: string): boolean;
  SetPageSegMode(mode: number): void;
  SetImageFile(): number;
  GetUTF8Text(): string;
  MeanTextConf(): number;
}

interface Core {
  FS: { writeFile(path: string, content: Uint8Array | string): void };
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
const CONFIG_PATH = '/config';

/** Strips are never inverted, and hold names and numbers that no dictionary helps with. */
const CONFIG = `
tessedit_do_invert 0
load_system_dawg 0
load_number_dawg 0
load_punc_dawg 0
`;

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
  // The Japanese data names settings that this build lacks, and each would log an error.
  recognizer.SetVariable('debug_file', '/dev/null');
  if (recognizer.Init('/', language, LSTM_ONLY, CONFIG_PATH) !== 0)
    throw new Error(`Cannot load ${language}`);
  recognizer.SetPageSegMode(RAW_LINE);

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
  core.FS.writeFile(CONFIG_PATH, CONFIG);
  const japanese = await loadRecognizer(core, 'jpn');
  const latin = await loadRecognizer(core, 'eng');
  latin.SetVariable('tessedit_char_whitelist', NUMBER_ALPHABET);

  function read(recognizer: Recognizer, strip: Strip): Recognition {
    core.FS.writeFile(IMAGE_PATH, greymapFile(strip));
    recognizer.SetImageFile();
    const text = recognizer.GetUTF8Text().normalize('NFKC').replace(/\s/g, '');
    return { text, confidence: recognizer.MeanTextConf() };
  }

  return {
    readJapanese: (strip) => read(japanese, strip),
    readLatin: (strip) => read(latin, strip),
  };
}
