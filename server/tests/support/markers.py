"""Each writer creates, changes and deletes records of one area, with MARKER in their text and files."""

from porchlight.permissions import Area
from tests.support.expenses import create_expense
from tests.support.files import PDF_CONTENT, upload_file
from tests.support.messages import get_family_thread, send_message
from tests.support.records import create_record, format_instant, patch_record

MARKER = "qzxmarker"


async def write_record_markers(client, path, text_fields, **fields):
    """Leave one changed record and one deleted record. Return the former."""
    records = [await create_record(client, path, **fields | dict.fromkeys(text_fields, MARKER)) for _ in range(2)]
    response = await patch_record(client, f"{path}/{records[0]['id']}", **{text_fields[0]: f"{MARKER} changed"})
    assert response.status_code == 200, response.text
    assert (await client.delete(f"{path}/{records[1]['id']}")).status_code == 204
    return records[0]


async def write_calendar_markers(owner_client, _coparent_client, child):
    timing = {"startAt": format_instant(hours=1), "endAt": format_instant(hours=2)}
    await write_record_markers(owner_client, "/events", ["title", "notes"], **timing, childIds=[child["id"]])
    await write_record_markers(owner_client, "/packing-items", ["name"])


async def write_child_markers(owner_client, _coparent_client, _child):
    # Every member may see a child's name.
    text_fields = ["allergies", "medication", "school", "clothingSizes", "notes"]
    await write_record_markers(owner_client, "/children", text_fields, name="Leo")


async def write_timeline_markers(owner_client, _coparent_client, child):
    await write_record_markers(owner_client, "/timeline-entries", ["body"], childId=child["id"])


async def write_message_markers(owner_client, _coparent_client, _child):
    await send_message(owner_client, await get_family_thread(owner_client), MARKER)


async def write_contact_markers(owner_client, _coparent_client, child):
    await write_record_markers(owner_client, "/contacts", ["name", "role", "phone", "notes"], childIds=[child["id"]])


async def write_document_markers(owner_client, _coparent_client, child):
    file_url = await upload_file(owner_client, PDF_CONTENT + MARKER.encode())
    await write_record_markers(owner_client, "/documents", ["title"], childId=child["id"], fileUrl=file_url)


async def write_wishlist_markers(owner_client, _coparent_client, child):
    fields = {"childId": child["id"], "url": f"example.com/{MARKER}"}
    wish = await write_record_markers(owner_client, "/wishlist-items", ["title"], **fields)
    expense = await create_expense(owner_client)
    await owner_client.post(f"/wishlist-items/{wish['id']}/mark-bought", json={"expenseId": expense["id"]})


async def write_expense_markers(owner_client, coparent_client, child):
    fields = {"amount": "10.00", "currency": "GBP", "date": format_instant()[:10], "payerId": owner_client.user_id}
    expense = await write_record_markers(owner_client, "/expenses", ["title"], **fields, childIds=[child["id"]])
    await create_record(coparent_client, f"/expenses/{expense['id']}/questions", text=MARKER)
    wish = await create_record(owner_client, "/wishlist-items", childId=child["id"], title="Bike")
    await owner_client.post(f"/wishlist-items/{wish['id']}/mark-bought", json={"expenseId": expense["id"]})


async def write_request_markers(owner_client, coparent_client, child):
    dates = {"startDate": format_instant(days=1)[:10], "endDate": format_instant(days=3)[:10]}
    fields = {**dates, "childIds": [child["id"]], "note": MARKER}
    await create_record(owner_client, "/holiday-requests", **fields, destination=MARKER)
    request = await create_record(owner_client, "/holiday-requests", **fields)
    response = await coparent_client.post(f"/holiday-requests/{request['id']}/approve", json={"note": MARKER})
    assert response.status_code == 200, response.text


MARKER_WRITERS = {
    Area.CALENDAR: write_calendar_markers,
    Area.CHILDREN: write_child_markers,
    Area.TIMELINE: write_timeline_markers,
    Area.MESSAGES: write_message_markers,
    Area.CONTACTS: write_contact_markers,
    Area.DOCUMENTS: write_document_markers,
    Area.WISHLIST: write_wishlist_markers,
    Area.EXPENSES: write_expense_markers,
}
