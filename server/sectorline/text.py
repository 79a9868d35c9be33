"""Field types for text that users type or paste."""

import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, Field

from sectorline.limits import INPUT_LIMITS

# Pasted text often carries a zero-width space, direction marks or a byte order mark.
_INVISIBLE_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u200e\u200f\u202a\u202c\ufeff"))
_FORBIDDEN_CATEGORIES = ("Cc", "Cs")


def clean_text(value: object) -> object:
    """Trim and normalise a string, and return None if it is blank. Other types pass unchanged."""
    if not isinstance(value, str):
        return value
    for character in value:
        if unicodedata.category(character) in _FORBIDDEN_CATEGORIES and not character.isspace():
            raise ValueError(f"text contains the non-printable character U+{ord(character):04X}")
    text = unicodedata.normalize("NFC", value.translate(_INVISIBLE_CHARACTERS))
    return "\n".join(text.splitlines()).strip() or None


def clean_line(value: object) -> object:
    """Apply clean_text, and replace each run of whitespace with one space."""
    text = clean_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def build_athlete_key(athlete_label: str | None) -> str:
    """Return the key on which cleaned labels match. The account holder's key is empty."""
    return (athlete_label or "").casefold().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")


DisplayName = Annotated[
    str,
    Field(min_length=1, max_length=INPUT_LIMITS.max_display_name_length),
    BeforeValidator(clean_line),
]
AthleteLabel = Annotated[
    Annotated[str, Field(max_length=INPUT_LIMITS.max_athlete_label_length)] | None,
    BeforeValidator(clean_line),
]
Title = Annotated[
    Annotated[str, Field(max_length=INPUT_LIMITS.max_title_length)] | None,
    BeforeValidator(clean_line),
]
Note = Annotated[
    Annotated[str, Field(max_length=INPUT_LIMITS.max_note_length)] | None,
    BeforeValidator(clean_text),
]
