"""Finds the companies that a headline is about. It prefers no tag to a wrong one."""

import re
from collections.abc import Iterator, Sequence

from fourscore.news.company_names import (
    ListedCompany,
    Name,
    Token,
    build_name_index,
    is_common_name,
    remove_accents,
    split_tokens,
)
from fourscore.news.vocabulary import (
    ABBREVIATIONS,
    COMMON_WORDS,
    RESEARCH_FIRM_WORDS,
    UNRELATED_PHRASES,
)

MAX_NAME_TOKEN_COUNT = 6
AMBIGUOUS_SYMBOLS = COMMON_WORDS | RESEARCH_FIRM_WORDS
LOWER_CASE_NAME_WORDS = ("of", "on", "de", "com")

SYMBOL = r"([A-Z]{1,5}(?:\.[A-C])?)(?![\w&-]|\.\w)"
EXPLICIT_SYMBOL = re.compile(
    rf"(?:\b(?i:NYSE|NASDAQ|AMEX|CBOE)\w*(?: \w+)? ?: ?|(?<!\w)\$){SYMBOL}"
)
PARENTHESIZED_SYMBOL = re.compile(rf"\({SYMBOL}\)")
LEADING_SYMBOL = re.compile(rf"^{SYMBOL}(?::| [Ss]tock\b| [Ss]hares\b)")
BARE_SYMBOL = re.compile(rf"(?<![\w&.:$-]){SYMBOL}")

# What follows a name that is also an ordinary word when it means the company.
COMPANY_CONTEXT = re.compile(
    r",? (inc|corp|corporation|co|cos|company|companies|ltd|plc|holdings|"
    r"ceo|cfo|coo|8-k|10-[kq])\b",
    re.IGNORECASE,
)
LEADING_COMPANY_CONTEXT = re.compile(
    r" (stock|shares|earnings|q[1-4]|announces|reports|declares|names|appoints|raises|"
    r"cuts|beats|misses|to acquire|to buy|upgraded|downgraded)\b",
    re.IGNORECASE,
)
# What surrounds a bank or research firm that is the source of an opinion, not its subject.
SOURCE_SUFFIX = re.compile(
    r"(?: (?:securities|capital|research|financial|ratings|chase|& co\.?))? (?:\S+ ){0,5}?"
    r"(upgrades|downgrades|maintains|reiterates|initiates|reinstates|resumes|assumes|says|said|"
    r"sees|warns|adds|analysts?|strategists?|economists?|picks?|conference|summit|forum|fund|etf|"
    r"downgrade|upgrade|price target|pt|ratings?|coverage|bullish|bearish|survey)\b",
    re.IGNORECASE,
)
SOURCE_PREFIX = re.compile(
    r"(\b(at|by|from|says|per|according to)( the)?( \d{4})? |[—–] ?|\S: | - )$", re.IGNORECASE
)


class Tagger:
    def __init__(self, companies: Sequence[ListedCompany]) -> None:
        """`companies` is ordered by market capitalization, largest first."""
        self._id_by_ticker = {company.ticker: company.id for company in companies}
        self._ids_by_name = build_name_index(companies)
        # Without its 's, a name such as McDonald's or Lowe's is a surname.
        self._possessive_ids = {
            company.id for company in companies if "'s" in remove_accents(company.name)
        }

    def find_company_ids(self, title: str) -> set[int]:
        text = remove_accents(title)
        company_ids = {
            self._id_by_ticker[symbol]
            for symbol in _find_symbols(text)
            if symbol in self._id_by_ticker
        }
        text = UNRELATED_PHRASES.sub("_0_", text)
        for name, tokens in self._find_names(text):
            if _is_company_mention(text, name, tokens):
                is_possessive = any(token.is_possessive for token in tokens)
                name_ids = self._ids_by_name[name]
                company_ids |= name_ids if is_possessive else name_ids - self._possessive_ids
        return company_ids

    def _find_names(self, text: str) -> Iterator[tuple[Name, Sequence[Token]]]:
        """Yield the longest name at each position, so GE Vernova is not also GE."""
        tokens = split_tokens(text)
        start = 0
        while start < len(tokens):
            for end in range(min(len(tokens), start + MAX_NAME_TOKEN_COUNT), start, -1):
                name = tuple(token.key for token in tokens[start:end])
                if name in self._ids_by_name:
                    yield name, tokens[start:end]
                    break
            start = end


def _find_symbols(text: str) -> set[str]:
    symbols = set(PARENTHESIZED_SYMBOL.findall(text))
    # In a headline in capitals, any word can look like a symbol.
    if not text.isupper():
        symbols.update(LEADING_SYMBOL.findall(text))
        symbols.update(
            symbol
            for symbol in BARE_SYMBOL.findall(text)
            if len(symbol) > 2 and symbol.lower() not in AMBIGUOUS_SYMBOLS
        )
    return (symbols - ABBREVIATIONS) | set(EXPLICIT_SYMBOL.findall(text))


def _is_company_mention(text: str, name: Name, tokens: Sequence[Token]) -> bool:
    prefix, suffix = text[: tokens[0].start], text[tokens[-1].end :]
    if any(token.text.islower() and token.key not in LOWER_CASE_NAME_WORDS for token in tokens):
        return False
    if name[0] in RESEARCH_FIRM_WORDS and _is_opinion_source(prefix, suffix):
        return False
    if is_common_name(name):
        is_leading = prefix.lower() in ("", "the ", "why ", "is ")
        return bool(
            COMPANY_CONTEXT.match(suffix)
            or (is_leading and (tokens[-1].is_possessive or LEADING_COMPANY_CONTEXT.match(suffix)))
        )
    return True


def _is_opinion_source(prefix: str, suffix: str) -> bool:
    if COMPANY_CONTEXT.match(suffix) or re.match(r" (stock|shares|earnings)\b", suffix, re.I):
        return False
    return bool(SOURCE_SUFFIX.match(suffix) or SOURCE_PREFIX.search(prefix))
