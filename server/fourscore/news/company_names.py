"""The names under which a headline can mention a company."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from fourscore.news.vocabulary import (
    ABBREVIATIONS,
    BRAND_NAMES_BY_TICKER,
    COMMON_WORDS,
    DESCRIPTIVE_WORDS,
    LEGAL_SUFFIXES,
)

SHORT_NAME_COMPANY_COUNT = 1000
"""Headlines shorten only well-known names, so only this many of the largest companies get one."""

Name = tuple[str, ...]


@dataclass(frozen=True)
class ListedCompany:
    id: int
    ticker: str
    name: str


@dataclass(frozen=True)
class Token:
    text: str
    key: str
    """The text in lower case, without apostrophes."""
    start: int
    end: int
    """The index after the text, or after its possessive 's."""

    @property
    def is_possessive(self) -> bool:
        return self.end > self.start + len(self.text)


def remove_accents(text: str) -> str:
    return re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text)).replace("’", "'")


def split_tokens(text: str) -> list[Token]:
    """Split `text` into words, leaving out a possessive 's, "and" and a free-standing "&"."""
    return [
        Token(match[1], match[1].lower().replace("'", ""), *match.span())
        for match in re.finditer(r"([^\W_]+(?:(?:&|'(?![sS]\b))[^\W_]+)*)(?:'[sS]\b)?", text)
        if match[1].lower() != "and"
    ]


def build_name_index(companies: Sequence[ListedCompany]) -> dict[Name, set[int]]:
    """Map each unambiguous name to its company ids. `companies` is ordered largest first.

    The share classes of one issuer have the same name, so a name can have several ids.
    """
    ids_by_name: defaultdict[Name, set[int]] = defaultdict(set)
    for company in companies:
        ids_by_name[_build_full_name(company.name)].add(company.id)
    full_names_by_prefix: defaultdict[Name, list[Name]] = defaultdict(list)
    for full_name in ids_by_name:
        for length in range(1, len(full_name) + 1):
            full_names_by_prefix[full_name[:length]].append(full_name)

    for company in companies[:SHORT_NAME_COMPANY_COUNT]:
        for short_name in _list_short_names(_build_full_name(company.name)):
            if len(full_names_by_prefix[short_name]) == 1:
                ids_by_name[short_name].add(company.id)
        for brand_name in BRAND_NAMES_BY_TICKER.get(company.ticker, ()):
            ids_by_name[_split_name(brand_name)].add(company.id)
    return dict(ids_by_name)


def is_common_name(name: Name) -> bool:
    """Report whether `name` is also an ordinary word or phrase, like Target or Best Buy."""
    phrase = " ".join(name)
    return phrase in COMMON_WORDS or phrase.upper() in ABBREVIATIONS or len(phrase) < 2


def _split_name(text: str) -> Name:
    return tuple(token.key for token in split_tokens(remove_accents(text)))


def _build_full_name(listed_name: str) -> Name:
    """Return the name without "The", legal suffixes or remarks such as "(Class A)"."""
    name = _split_name(re.sub(r"^The |\(.*?\)|\bClass [A-C]\b.*|Common Stock.*", "", listed_name))
    while len(name) > 1 and name[-1] in LEGAL_SUFFIXES:
        name = name[:-1]
    return name


def _list_short_names(name: Name) -> list[Name]:
    """Drop descriptive words from the end: Hormel Foods is also Hormel."""
    short_names = []
    while len(name) > 1 and name[-1] in DESCRIPTIVE_WORDS:
        name = name[:-1]
        if not is_common_name(name) and len("".join(name)) > 2:
            short_names.append(name)
    return short_names
