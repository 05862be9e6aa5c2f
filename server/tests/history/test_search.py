import pytest

from tests.support.calendar import create_event
from tests.support.expenses import create_expense
from tests.support.files import upload_file
from tests.support.messages import get_family_thread, get_pair_thread, send_message
from tests.support.notifications import share_update
from tests.support.records import create_record, get_error, list_items, patch_record


async def search(client, query, field="recordType", **parameters):
    return [result[field] for result in await list_items(client, "/search", query=query, **parameters)]


@pytest.fixture
async def dentist_records(owner_client, child):
    await send_message(owner_client, await get_family_thread(owner_client), "Dentist at four")
    await create_record(owner_client, "/timeline-entries", childId=child["id"], body="Brave at the dentist")
    await create_event(owner_client, notes="After the dentist")
    await create_record(owner_client, "/documents", title="Dentist letter", fileUrl=await upload_file(owner_client))
    await create_record(owner_client, "/contacts", name="Dr Rao", role="Dentist")
    await create_expense(owner_client, title="Dentist")


@pytest.mark.usefixtures("dentist_records")
async def test_pages_cover_six_record_types_newest_first(owner_client):
    first_page = (await owner_client.get("/search", params={"query": "dentist", "limit": 4})).json()

    later_types = await search(owner_client, "dentist", cursor=first_page["nextCursor"])

    assert [item["recordType"] for item in first_page["items"]] == ["expense", "contact", "document", "event"]
    assert later_types == ["timeline_entry", "message"]


@pytest.mark.usefixtures("dentist_records")
async def test_area_narrows_the_results(owner_client):
    assert await search(owner_client, "dentist", area="contacts") == ["contact"]


@pytest.mark.usefixtures("dentist_records")
async def test_guardian_finds_only_visible_areas(guardian_client):
    assert await search(guardian_client, "dentist") == ["event", "timeline_entry"]
    assert await search(guardian_client, "dentist", area="contacts") == []


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Zoë Müller", "ZOE muller"),
        ("Zoe", "zoë"),
        ("Zoe\u0308", "zoë"),
        ("Łukasz Straße", "strasse lukasz"),
        ("Мария", "МАРИЯ"),
        ("山田太郎", "太郎"),
        ("O\u2019Brien", "o'brien"),
        ("Swimming", "swim"),
        ("100% \\ cotton", "0% \\"),
        ("Riverside family dental care team", "team care dental family riverside"),
    ],
)
async def test_query_matches(owner_client, name, query):
    await create_record(owner_client, "/contacts", name=name)

    assert await search(owner_client, query, "title") == [name]


@pytest.mark.parametrize("query", ["%", "_", "\uff05", "\\", "\u0308", "zoe smith"])
async def test_query_does_not_match(owner_client, query):
    await create_record(owner_client, "/contacts", name="Zoe")

    assert await search(owner_client, query) == []


@pytest.mark.parametrize("query", ["riverside medical", "riverside family clinic", "riverside family dental gp"])
async def test_one_absent_word_prevents_a_match(owner_client, query):
    await create_record(owner_client, "/contacts", name="Riverside family dental care")

    assert await search(owner_client, query) == []


async def test_edited_record_is_found_by_its_new_text(owner_client):
    contact = await create_record(owner_client, "/contacts", name="Dr Rao")
    await patch_record(owner_client, f"/contacts/{contact['id']}", name="Dr Okafor")

    assert await search(owner_client, "okafor", "title") == ["Dr Okafor"]


@pytest.mark.parametrize("query", [" ", "a\x00", "a" * 101])
async def test_invalid_query_is_refused(owner_client, query):
    assert get_error(await owner_client.get("/search", params={"query": query})) == (422, "invalid_input")


async def test_excerpt_surrounds_the_match(owner_client, child):
    body = f"{'before ' * 100}Crêpes {'after ' * 100}"
    await create_record(owner_client, "/timeline-entries", childId=child["id"], body=body)

    [excerpt] = await search(owner_client, "crepes", "excerpt")

    assert (excerpt[:8], "Crêpes" in excerpt, excerpt[-1]) == ("…before ", True, "…")


async def test_result_has_the_whole_text_for_earlier_app_versions(owner_client):
    text = "Dentist at four. " * 20 + "Bring the letter."
    await send_message(owner_client, await get_family_thread(owner_client), text)

    assert await search(owner_client, "dentist", "text") == [text]


async def test_owner_does_not_find_another_pairs_messages(users, owner_client, coparent_client):
    guardian_client = await users.create_guardian(owner_client, messages="edit")
    await send_message(coparent_client, await get_pair_thread(coparent_client, guardian_client), "Surprise party")

    assert (await search(owner_client, "party"), await search(guardian_client, "party")) == ([], ["message"])


async def test_messages_from_before_joining_are_not_found(users, owner_client):
    await send_message(owner_client, await get_family_thread(owner_client), "Earlier")

    assert await search(await users.create_coparent(owner_client), "earlier") == []


async def test_deleted_records_and_a_deleted_childs_updates_are_not_found(owner_client, child):
    await share_update(owner_client, child)
    event = await create_event(owner_client, title="Tooth check")
    await owner_client.delete(f"/events/{event['id']}")
    await owner_client.delete(f"/children/{child['id']}")

    assert await search(owner_client, "tooth") == []


@pytest.fixture
async def series_path(owner_client):
    """The second occurrence has its own title, and the third its own notes."""
    path = f"/events/{(await create_event(owner_client, repeat='weekly'))['id']}"
    await patch_record(owner_client, f"{path}/occurrences/2027-03-09", title="Swimming gala")
    await patch_record(owner_client, f"{path}/occurrences/2027-03-16", notes="Gala medals")
    return path


@pytest.mark.usefixtures("series_path")
async def test_occurrences_are_found_by_their_own_title_and_notes(owner_client):
    first_page = (await owner_client.get("/search", params={"query": "gala swim", "limit": 1})).json()
    later_items = await list_items(owner_client, "/search", query="gala swim", cursor=first_page["nextCursor"])

    assert [(item["title"], item["date"], item["weekIndex"]) for item in first_page["items"] + later_items] == [
        ("Swimming", "2027-03-16", 2),
        ("Swimming gala", "2027-03-09", 1),
    ]


@pytest.mark.usefixtures("series_path")
async def test_matching_series_is_listed_once(owner_client):
    assert await search(owner_client, "swimming", "weekIndex") == [None]


@pytest.mark.parametrize("path_suffix", ["", "/occurrences/2027-03-16"])
async def test_deleted_occurrence_is_not_found(owner_client, series_path, path_suffix):
    await owner_client.delete(series_path + path_suffix)

    assert await search(owner_client, "medals") == []


@pytest.mark.usefixtures("series_path")
async def test_guardian_without_the_calendar_finds_no_occurrence(users, owner_client):
    assert await search(await users.create_guardian(owner_client, calendar="none"), "gala") == []
