import pytest

from tests.support.expenses import build_balance, create_expense, get_balances
from tests.support.records import create_record, generate_id, get_error


@pytest.fixture
async def questions_path(owner_client, coparent_client):
    return f"/expenses/{(await create_expense(owner_client))['id']}/questions"


@pytest.fixture
async def question_path(coparent_client, questions_path):
    expense = await create_record(coparent_client, questions_path, text="Which trip?")
    return f"{questions_path}/{expense['question']['id']}"


@pytest.mark.usefixtures("question_path")
async def test_question_does_not_change_the_balance(owner_client, coparent_client):
    assert await get_balances(owner_client) == [build_balance(coparent_client, owner_client, "50.00")]


async def test_answer_is_stored_with_the_question(owner_client, question_path):
    question = (await owner_client.post(f"{question_path}/answer", json={"text": "The farm"})).json()["question"]

    assert (question["text"], question["answer"]) == ("Which trip?", "The farm")


async def test_asker_can_withdraw(coparent_client, question_path):
    assert (await coparent_client.post(f"{question_path}/withdraw")).json()["question"] is None


async def test_author_cannot_withdraw(owner_client, question_path):
    assert get_error(await owner_client.post(f"{question_path}/withdraw")) == (403, "action_forbidden")


async def test_asker_cannot_answer(coparent_client, question_path):
    response = await coparent_client.post(f"{question_path}/answer", json={"text": "The farm"})

    assert get_error(response) == (403, "action_forbidden")


async def test_author_cannot_ask(owner_client, questions_path):
    response = await owner_client.post(questions_path, json={"id": generate_id(), "text": "Which trip?"})

    assert get_error(response) == (403, "action_forbidden")


@pytest.mark.usefixtures("question_path")
async def test_second_open_question_is_refused(coparent_client, questions_path):
    response = await coparent_client.post(questions_path, json={"id": generate_id(), "text": "When?"})

    assert get_error(response) == (409, "question_exists")


async def test_late_answer_does_not_attach_to_a_newer_question(
    owner_client, coparent_client, questions_path, question_path
):
    await coparent_client.post(f"{question_path}/withdraw")
    await create_record(coparent_client, questions_path, text="When?")

    response = await owner_client.post(f"{question_path}/answer", json={"text": "The farm"})

    assert get_error(response) == (409, "status_changed")
