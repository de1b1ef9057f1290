// The words that matching treats apart, in English, Italian and German. Model-labelled.
import { wordsOf } from '../../search';
import { wordSet } from '../wordSet';

/** A text with one of these is about a ferrata. */
export const FERRATA_WORDS = wordSet(
  'ferrata ferrate ferratas ferata ferratta feratta ferrada viaferrata ferr vf klettersteig',
  'klettersteige kletersteig ks kst attrezzato attrezzata attr eea ferratina',
);

/** What follows one of these is another route, a place or a remark. */
export const JOINING_WORDS = wordSet('e ed and und u poi then dann plus');
export const PLACING_WORDS = wordSet('in im at near bei from to nel nella presso vicino über on');

/** They tell no route from another. */
export const EMPTY_WORDS = wordSet(
  'di del dell della delle dello dei degli al all alla alle allo ai da dal dla dles sul sulla',
  'dall dalla dalle dallo dai dagli agli sull per durch durchs aufs',
  'il lo la le les de du des der die das dem den am an auf zum zur vom von the of na gr kl',
  'again bis ancora wieder nochmal solo morning afternoon evening lunch day my one',
  'did done climbed we today finally fatta fatto rifatta salita oggi finalmente gemacht heute endlich',
);

/** They tell routes apart only when all else is the same. */
export const FILLER_WORDS = wordSet(
  'via sentiero steig weg pot percorso route path monte mount mt m cima summit peak gipfel',
);

/** Each stands for the first of its line. */
const SAME_MEANING = [
  'ovest west ouest occidentale western',
  'est east ost orientale eastern',
  'nord north northern',
  'sud south southern',
  'cresta creste ridge grat',
  'grande gran gross grosse grosser grossen grosses big great',
  'piccolo piccola klein kleine kleiner kleinen kleines small',
  'san sant santa st sankt saint',
  'lago laghi lake see',
  'passo pass',
  'val valle valley tal',
  'cascata cascate cascade waterfall waterfalls falls wasserfall',
  'galleria gallerie tunnel tunnels stollen',
  'centrali centrale central',
  'sentiero sent',
  'rifugio rif',
  '1 i uno eins',
  '2 ii two zwei',
  '3 iii tre three drei trois',
  '4 quattro four vier',
  '5 v cinque five fünf',
];

export const PLAIN_WORDS: ReadonlyMap<string, string> = new Map(
  SAME_MEANING.map(wordsOf).flatMap((words) => words.map((word) => [word, words[0] ?? word])),
);

/** Beside a name that lacks them, these mean another route of that name. */
export const MARKS_A_SISTER = wordSet('piccolo 2 3 familien kinder jugend übungs');

/** These tell a route from its sister, where it has one. */
export const QUALIFIERS = wordSet('ovest est nord sud grande alte centrali 1', ...MARKS_A_SISTER);

/** Many names have them, so they name no route by themselves. */
export const WEAK_WORDS = wordSet(
  'ovest est nord sud cresta grande piccolo san lago passo val cascata galleria centrali',
  'alta alte alto bassa hohe hoher hohen punta piz pizzo col colle corno corna sass sas sasso',
  'rocca roc roche rocher croda torre tour turm forcella bocca cengia rio gorge gorges mont',
  'wand spitze kopf klamm nordwand südwand westwand ostwand westgrat ostgrat face parete',
  'alpi alpen alps alpes prealpi gruppo gruppe gebirge rifugio hütte hut bivacco strada',
  'senza ohne without familien kinder jugend übungs',
);

/** First names and everyday words, which a remark may hold as well as a route's name. */
export const COMMON_WORDS = wordSet(
  'adolfo albert aldo alfredo andrea angelo anna antonio attilio bruno carlo cesare claudio',
  'daniele dino eddy enrico ernst ettore felix francesco franco franz gabi georg gianni gino',
  'giovanni giulio giuseppe guido günther hans heidi hilde hubert jacopo johann josef julia karin',
  'kurt leopold lorenzo luca lucio luigi lukas maria marino mario martin martino matthias',
  'maurizio mauro max michel michele moni moritz nico nicola norbert oskar peter piero pietro',
  'renato rino rosa rudolf simone sissi sophie tobias umberto walter cai sat ötk amici guide',
  'panorama belvedere avventura adventure climb alpin alpine alpina normale normalweg ziel',
  'bella vista sole fiori verde rossa bianco bianca nera croce pace vita cielo cuore foot wet',
  'regina diavolo diable aquile adler steinbock gams falken kristall drachen hexen teufel',
  'high little land luft welt gang burg wilde wilder weisse rote gelbe ewige mein dein aussicht',
  'schöne adrenalin dopamin endorphin skywalk regenbogen speedy outlaw leadership ibex murmel',
  'murmeltier amicizia cacciatore camoscio canalone caminetto direttissima ideale bunker cavalieri',
  'redentore paradis edelweiss vertigo jubiläums naturfreunde alpenvereins piraten',
);

/** With a name, they mean a walk or a rock climb in that place, unless a ferrata is named. */
export const OTHER_WAYS = wordSet(
  'via rifugio hütte hut bivacco malga alm lago spigolo diedro kante pilastro pfeiler camino',
  'normale normalweg normal giro anello runde rundweg umrundung loop',
);

/** The words and German endings of places that the map may lack. */
export const LANDFORM =
  /^(?:monte|cima|piz|pizzo|punta|col|corn[oa]|sass?o?|rocca|croda|torre|val|lago|passo|cascata|orrido|gorges?)$|(?:spitze?|kopf|kogel|kofel|horn|stein|stock|berg|joch|wand|turm|klamm|schlucht|fall|see|alm)$/;

/** Where the catalogue has no routes, so that a name there only resembles one of ours. */
export const ABROAD = wordSet(
  'spain spagna spanien españa catalonia catalogna andalusia mallorca andorra portugal portogallo norway',
  'norvegia norwegen sweden svezia schweden uk england inghilterra scotland wales usa colorado',
  'utah canada kanada croatia croazia kroatien czechia cechia tschechien slovakia slovacchia',
  'slowakei hungary ungheria ungarn poland polonia polen romania greece grecia griechenland',
);
