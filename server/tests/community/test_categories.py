from pathlib import Path

from hypothesis import given, settings
from hypothesis import strategies as st

from downroute.community.categories import categorize_topic
from downroute.community.models import TopicCategory


def test_accuracy_on_model_labelled_titles() -> None:
    lines = Path(__file__).with_name("titles.tsv").read_text().splitlines()
    rows = [line.split("\t") for line in lines]

    correct_count = sum(categorize_topic(title, "") == label for label, title in rows)

    assert len(rows) == 100
    assert correct_count >= 85


def test_keywords_match_whole_words() -> None:
    assert categorize_topic("Simple barometer payload", "") == TopicCategory.GENERAL


def test_title_outweighs_body() -> None:
    category = categorize_topic("Hotel in Oslo", "After the sim, with my instructor.")

    assert category == TopicCategory.LAYOVERS


def test_body_decides_when_title_has_no_keyword() -> None:
    assert categorize_topic("A question", "When do pensions vest?") == TopicCategory.CAREERS


@settings(derandomize=True, max_examples=50, deadline=None)
@given(st.text(alphabet=" \t!?.,-"))
def test_punctuation_does_not_change_the_category(padding: str) -> None:
    assert categorize_topic(f"{padding}GO-AROUND{padding}", padding) == TopicCategory.OPS
