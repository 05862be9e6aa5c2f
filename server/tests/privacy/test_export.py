import json

from tests.support.calendar import create_event
from tests.support.expenses import create_expense
from tests.support.exports import download_export, parse_rows
from tests.support.files import PDF_CONTENT, upload_file
from tests.support.messages import get_family_thread, get_pair_thread, send_message
from tests.support.records import create_record, format_instant

MARKUP = "<script>alert(1)</script>"


async def create_document(client):
    """Return the name of its file within an export."""
    file_url = await upload_file(client, PDF_CONTENT)
    await create_record(client, "/documents", title="Passport", fileUrl=file_url)
    return f"{file_url[1:]}.pdf"


async def test_export_holds_records_as_json(owner_client, child):
    assert parse_rows(await download_export(owner_client), "children") == [child]


async def test_export_omits_the_generated_search_text(users, demo):
    export = await download_export(await users.sign_in(demo.owner.user_id))

    assert [name for name, content in export.items() if b"searchText" in content] == []


async def test_export_holds_files_and_links_to_them(owner_client):
    file_name = await create_document(owner_client)

    export = await download_export(owner_client)

    assert export[file_name] == PDF_CONTENT
    assert f'href="{file_name}">Passport' in export["documents.html"].decode()


async def test_size_of_the_files_is_stated_beforehand(owner_client):
    await create_document(owner_client)

    assert (await owner_client.get("/me/export/files")).json() == {"fileCount": 1, "sizeBytes": len(PDF_CONTENT)}


async def test_lost_file_is_listed_and_the_export_completes(settings, owner_client):
    file_name = await create_document(owner_client)
    next((settings.media_directory / owner_client.family_id).iterdir()).unlink()

    assert (await download_export(owner_client))["missing-files.txt"].decode() == file_name


async def test_pages_show_user_text_as_text(owner_client, child):
    await send_message(owner_client, await get_family_thread(owner_client), MARKUP)
    await create_record(owner_client, "/timeline-entries", childId=child["id"], body=MARKUP)
    await create_event(owner_client, title=MARKUP)
    await create_expense(owner_client, title=MARKUP)

    export = await download_export(owner_client)

    for name in ("messages.html", "timeline.html", "calendar.html", "expenses.html"):
        assert (b"<script" in export[name], b"&lt;script&gt;alert(1)" in export[name]) == (False, True)


async def test_calendar_page_lists_each_occurrence(owner_client):
    timing = {"startAt": format_instant(), "endAt": format_instant(microseconds=1)}
    await create_event(owner_client, **timing, repeat="weekly", repeatUntil=format_instant(days=17)[:10])

    assert (await download_export(owner_client))["calendar.html"].count(b"Swimming") == 3


async def test_calendar_page_lists_an_event_of_a_distant_year(owner_client):
    await create_event(owner_client, startAt="2100-07-01T16:00:00Z", endAt="2100-07-01T17:00:00Z")

    assert b"Thu 1 Jul 2100, 17:00" in (await download_export(owner_client))["calendar.html"]


async def test_expenses_page_states_the_balance(owner_client, coparent_client):
    await create_expense(owner_client)

    page = (await download_export(coparent_client))["expenses.html"].decode()

    assert "Sam owes Alex 50.00 GBP" in " ".join(page.split())


async def test_export_lacks_other_members_addresses_and_pair_threads(users, owner_client, coparent_client):
    guardian_client = await users.create_guardian(owner_client, messages="edit")
    thread = await get_pair_thread(coparent_client, guardian_client)
    await send_message(coparent_client, thread, "Surprise party", attachmentUrl=await upload_file(coparent_client))

    export = await download_export(owner_client)

    text = b"".join(export.values()).decode()
    assert [secret for secret in ("Surprise party", thread["id"], coparent_client.email) if secret in text] == []
    assert parse_rows(export, "files") == []


async def test_guardians_export_lacks_the_parents_tables(users, demo):
    export = await download_export(await users.sign_in(demo.guardian.user_id))

    assert "data/events.json" in export
    assert {"data/parent_requests.json", "data/invites.json", "data/purchases.json"} & export.keys() == set()


async def test_user_without_a_family_exports_the_account(users):
    client = await users.create_user()

    assert json.loads((await download_export(client))["data/account.json"])["email"] == client.email
