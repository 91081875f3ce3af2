from hypothesis import given
from hypothesis import strategies as st

from epingle.addresses.matching import Term, create_name_keys, create_typo_keys, match_name

# These letters form no stop word.
LETTERS = "bcimp"


@st.composite
def generate_word_and_typo(draw):
    word = draw(st.text(LETTERS, min_size=3, max_size=10))
    index = draw(st.integers(0, len(word) - 2))
    letter = draw(st.sampled_from(LETTERS))
    head, tail = word[:index], word[index:]
    edited_tails = [tail[1:], letter + tail, letter + tail[1:], tail[1] + tail[0] + tail[2:]]
    return word, head + draw(st.sampled_from(edited_tails))


@given(generate_word_and_typo())
def test_typo_shares_an_index_key_with_its_word(word_and_typo):
    word, typo = word_and_typo

    assert create_typo_keys(Term(typo, frozenset({0}), is_joined=False)) & create_name_keys((word,))


@given(generate_word_and_typo())
def test_match_name_accepts_one_edit(word_and_typo):
    word, typo = word_and_typo

    assert match_name((typo,), (word,)).missing_word_count == 0


def test_match_name_rejects_two_edits():
    assert match_name(("toranne",), ("turenne",)).unmatched_query_words == ("toranne",)
