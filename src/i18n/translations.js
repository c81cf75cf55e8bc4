import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import ptBR from './locales/pt-BR.json';
import zhHans from './locales/zh-Hans.json';

export const TRANSLATIONS = { en, de, es, fr, it, 'pt-BR': ptBR, ja, 'zh-Hans': zhHans };
