import pytest

from tests.addresses.helpers import import_records, search_addresses, search_labels


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("64, RUE DE TURENNE, 75003 PARIS, FRANCE", "64 rue de Turenne"),
        ("12 rue de Lyon, 75012", "12 rue de Lyon"),
        ("bd St Germain", "Boulevard Saint-Germain"),
        ("av. Montaigne", "Avenue Montaigne"),
        ("rue du fbg St-Antoine", "Rue du Faubourg Saint-Antoine"),
        ("24 fbg St Honoré", "24 rue du Faubourg Saint-Honoré"),
        ("213 rue st honore", "213 rue Saint-Honoré"),
        ("20 rue Lafayette", "20 rue La Fayette"),
        ("12 rue du 4 septembre", "12 rue du Quatre Septembre"),
        ("15 rue Francois 1", "15 rue François 1er"),
        ("12 rue du Mail", "12 rue du Mail"),
        ("12bis rue Charlot", "12 bis rue Charlot"),
        ("12 T rue Charlot", "12 ter rue Charlot"),
        ("n°12-14 rue Charlot", "12 rue Charlot"),
        ("Hall 7, 12 rue Charlot", "12 rue Charlot"),
        ("64 turenne", "64 rue de Turenne"),
        ("rue de Turenne 64", "64 rue de Turenne"),
        ("75003 Paris, 64 rue de Turenne", "64 rue de Turenne"),
        ("30 Montaigne Avenue", "30 avenue Montaigne"),
        ("64 rue de Turenne, Le Marais", "64 rue de Turenne"),
        ("64 rue de Turenne, 76003 Paris", "64 rue de Turenne"),
        ("Galerie Ourlet, 64 rue de Turenne, 2e étage, fond de cour", "64 rue de Turenne"),
        ("rue des Rosiers", "Rue des Rosiers"),
        ("rue des rosiers st ouen", "Rue des Rosiers, Saint-Ouen-sur-Seine"),
        ("12 rue Hoche 93507 Pantin cedex", "12 rue Hoche, Pantin"),
        ("12 rue de Montreuil, Vincennes", "12 rue de Montreuil, Vincennes"),
        ("12 rue de Vincennes, Montreuil", "12 rue de Vincennes, Montreuil"),
        ("125 avenue de Paris, St Mandé", "125 avenue de Paris, Saint-Mandé"),
        ("12 rue du Landy, La Plaine Saint-Denis", "12 rue du Landy, Saint-Denis"),
        ("parvis de la Défense, Paris La Défense", "Parvis de la Défense, Puteaux"),
        ("pont Alexandre 3", "Pont Alexandre III"),
        ("pte Brancion", "Porte Brancion"),
        ("square Villemin", "Jardin Villemin, Rue des Récollets"),
    ],
)
async def test_search_accepts_typed_forms(context, text, expected_address):
    results = await search_addresses(context, text)

    assert results[0].address == expected_address


@pytest.mark.parametrize(
    "text",
    [
        "rue de turene",
        "rue de Turrenne",
        "rue de Tuernne",
        "rue de Durenne",
        "rue ed Turenne",
        "reu de Turenne",
    ],
)
async def test_search_tolerates_one_typo(context, text):
    results = await search_addresses(context, text)

    assert results[0].address == "Rue de Turenne"


@pytest.mark.parametrize("text", ["64 rue de Ture", "64 rue de Turenne 750", "64 Turenne, Par"])
async def test_search_completes_partial_text(context, text):
    labels = await search_labels(context, text)

    assert labels[0] == "64 rue de Turenne, 75003 Paris"


@pytest.mark.parametrize(
    "text",
    [
        "12 rue de la République, 69002 Lyon",
        "12 rue Mercière, Lyon",
        "5 rue Victor Hugo, Lyon",
        "5 rue Victor Hugo Lyon 2e",
        "Lyon, 5 rue Victor Hugo",
        "5 rue Victor Hugo, Bourg-en-Bresse",
        "5 boulevard Jean Jaurès, Boulogne-sur-Mer",
        "12 rue de Paris, Lille",
        "5 rue Royale, Gap, France",
        "Via Montenapoleone 8, 20121 Milano",
    ],
)
async def test_search_returns_nothing_for_another_city(context, text):
    assert await search_labels(context, text) == []


@pytest.mark.parametrize("text", ["64 rue de Turenne, Pantin", "64 rue de Turenne 93500"])
async def test_search_returns_no_paris_street_for_a_suburb(context, text):
    assert await search_labels(context, text) == []


@pytest.mark.parametrize("text", ["avenue Victor Hugo", "90 rue Danton", "place de la République"])
async def test_search_ranks_paris_before_suburbs_when_no_town_is_typed(context, text):
    first, second, *_ = await search_addresses(context, text)

    assert first.postcode.startswith("75")
    assert second.address.startswith(f"{first.address}, ")


async def test_search_returns_no_street_that_only_shares_a_first_name(context):
    assert await search_labels(context, "12 rue Étienne Plumassier, 75002 Paris") == []


@pytest.mark.parametrize("text", ["", "12", "12 rue de la", "%_\\'\x00"])
async def test_search_returns_nothing_without_a_name(context, text):
    assert await search_labels(context, text) == []


@pytest.mark.parametrize(
    "text", ["Palais Garnier", "opera garn", "Palais Garnier, 8 rue Scribe, 75009 Paris"]
)
async def test_search_finds_venue_by_name_or_alias(context, text):
    results = await search_addresses(context, text)

    assert results[0].address == "Palais Garnier, 8 rue Scribe"


async def test_search_offers_venue_after_its_bare_address(context):
    labels = await search_labels(context, "8 rue Scribe")

    assert labels == ["8 rue Scribe, 75009 Paris", "Palais Garnier, 8 rue Scribe, 75009 Paris"]


async def test_search_gives_bare_address_the_position_of_its_venue(context):
    address, venue = await search_addresses(context, "8 rue Scribe")

    assert (address.lat, address.lng, address.is_approximate) == (venue.lat, venue.lng, False)


async def test_search_treats_75016_as_75116(context, tmp_path):
    await import_records(
        context,
        tmp_path,
        {"nom_voie": "Impasse des Plumassiers", "code_postal": "75003"},
        {"nom_voie": "Villa des Plumassiers", "code_postal": "75116"},
    )

    labels = await search_labels(context, "1 Plumassiers 75016")

    assert labels[0] == "1 villa des Plumassiers, 75116 Paris"


@pytest.mark.parametrize(
    ("locality", "expected_postcode"),
    [("75004", "75004"), ("Paris 4", "75004"), ("4ème", "75004"), ("Paris 1er", "75001")],
)
async def test_search_selects_street_section_by_locality(context, locality, expected_postcode):
    labels = await search_labels(context, f"rue de Rivoli, {locality}")

    assert labels[0] == f"Rue de Rivoli, {expected_postcode} Paris"


async def test_search_marks_known_house_number_as_exact(context, tmp_path):
    await import_records(context, tmp_path, {"numero": 5, "lat": 48.861})

    [result] = await search_addresses(context, "5 rue des Plumassiers")

    assert (result.lat, result.is_approximate) == (48.861, False)


async def test_search_interpolates_missing_house_number(context, tmp_path):
    await import_records(
        context, tmp_path, {"numero": 1, "lat": 48.86}, {"numero": 9, "lat": 48.864}
    )

    [result] = await search_addresses(context, "3 rue des Plumassiers")

    assert (result.lat, result.is_approximate) == (48.861, True)


async def test_search_marks_bundled_suburban_venue_as_approximate(context):
    results = await search_addresses(context, "Magasins Généraux")

    assert results[0].is_approximate


async def test_search_locates_corner_of_two_streets(context, tmp_path):
    await import_records(
        context,
        tmp_path,
        {"numero": 1, "lat": 48.86},
        {"numero": 99, "lat": 48.87},
        {"nom_voie": "Rue des Brodeuses", "lat": 48.8701},
    )

    results = await search_addresses(context, "angle rue des Plumassiers et rue des Brodeuses")

    assert (results[0].address, results[0].lat) == ("Rue des Plumassiers", 48.87005)


async def test_search_finds_street_after_an_article(context):
    results = await search_addresses(context, "au bout de la rue Charlot")

    assert results[0].address == "Rue Charlot"


async def test_search_prefers_the_name_next_to_the_street_type(context):
    results = await search_addresses(context, "5 rue Charlot, quartier du Temple 75003")

    assert results[0].address == "5 rue Charlot"
