"""Cuts whole fonts down to the characters that the app sets. See mobile/assets/fonts/README.md."""

import sys
from pathlib import Path

from fontTools.subset import Options, Subsetter, parse_unicodes
from fontTools.ttLib import TTFont

TARGET = Path(__file__).resolve().parents[2] / "mobile/assets/fonts"

# Western Europe's letters, punctuation, the euro and mathematical signs.
FOR_FIGURES = "20-FF, 2000-206F, 20AC, 2212-2265"

# Names of people and places need the rest of Europe's accents too.
FOR_WORDS = FOR_FIGURES + ", 100-17F, 218-21B, 2BC, 300-36F, 1E9E"

# Those that apply without being asked for.
FEATURES = ["ccmp", "kern", "liga", "mark", "rvrn"]

# Plex's licence reserves its name for the whole font. These records name it. The rest credit it.
NAME_RECORDS = {1, 3, 4, 6, 16}


def renamed(name: str) -> str:
    return name.replace("IBM Plex Mono", "Cengia Figures").replace("IBMPlexMono", "CengiaFigures")


def cut(source: Path) -> None:
    font = TTFont(source, recalcTimestamp=False)
    characters = FOR_FIGURES if font["post"].isFixedPitch else FOR_WORDS

    options = Options(layout_features=FEATURES, hinting=False, name_IDs=["*"], notdef_outline=True)
    subsetter = Subsetter(options)
    subsetter.populate(unicodes=parse_unicodes(characters))
    subsetter.subset(font)

    for record in font["name"].names:
        if record.nameID in NAME_RECORDS:
            record.string = renamed(str(record))

    font.save(TARGET / renamed(source.name))


for path in sys.argv[1:]:
    cut(Path(path))
