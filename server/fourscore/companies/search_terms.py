"""The form in which names and search text are compared."""

import re
import unicodedata


def split_words(text: str) -> list[str]:
    """Return lower-case words without accents, apostrophes or punctuation."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    words = re.findall(r"[^\W_]+", re.sub(r"['’\u0300-\u036f]", "", decomposed))
    # "and" is dropped like "&", so that both spellings of a name match.
    return [word for word in words if word != "and"] or words


def build_search_terms(name: str) -> str:
    """Return the name from each word on, without spaces: ' waltdisney disney'.

    Every term follows a space, so `LIKE '% text%'` matches from the start of any word, however
    the text was spaced.
    """
    words = split_words(name)
    return "".join(f" {''.join(words[index:])}" for index in range(len(words)))
