"""Sorts a topic into a category by counting whole keywords."""

import functools
import re
from collections import Counter

from downroute.community.keywords import STRONG_KEYWORDS, WEAK_KEYWORDS
from downroute.community.mentions import MENTION_PATTERN
from downroute.community.models import TopicCategory

STRONG_WEIGHT = 3
WEAK_WEIGHT = 1
TITLE_WEIGHT = 4
BODY_WEIGHT = 1
# One weak keyword in the body is no evidence.
MIN_SCORE = 3
MAX_PHRASE_LENGTH = 3

Phrase = tuple[str, ...]


def split_words(text: str) -> Phrase:
    """Drop a final "s" from longer words, so that a plural matches its keyword."""
    words = re.findall(r"[^\W_]+", text.casefold())
    return tuple(word.removesuffix("s") if len(word) > 3 else word for word in words)


@functools.cache
def build_keyword_index() -> dict[Phrase, tuple[TopicCategory, int]]:
    return {
        split_words(keyword): (category, weight)
        for keywords, weight in ((WEAK_KEYWORDS, WEAK_WEIGHT), (STRONG_KEYWORDS, STRONG_WEIGHT))
        for category, text in keywords.items()
        for keyword in text.split()
    }


def find_keywords(text: str) -> set[Phrase]:
    words = split_words(MENTION_PATTERN.sub(" ", text))
    phrases = {
        words[start : start + length]
        for start in range(len(words))
        for length in range(1, MAX_PHRASE_LENGTH + 1)
    }
    return phrases & build_keyword_index().keys()


def categorize_topic(title: str, body: str) -> TopicCategory:
    scores: Counter[TopicCategory] = Counter()
    for text, text_weight in ((title, TITLE_WEIGHT), (body, BODY_WEIGHT)):
        for keyword in find_keywords(text):
            category, weight = build_keyword_index()[keyword]
            scores[category] += weight * text_weight
    # The order of TopicCategory breaks a tie.
    best_category = max(TopicCategory, key=lambda category: scores[category])
    return best_category if scores[best_category] >= MIN_SCORE else TopicCategory.GENERAL
