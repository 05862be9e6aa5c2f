"""The wording of mails about departures and deletions. They hold no family content."""

from datetime import datetime
from zoneinfo import ZoneInfo

from porchlight.dates import format_date
from porchlight.gateways.mailer import Mail


def format_local_date(instant: datetime, time_zone: str) -> str:
    return format_date(instant.astimezone(ZoneInfo(time_zone)))


def build_departure_mail(email: str, *, is_removed: bool, expiry_date: str) -> Mail:
    opening = "The owner has ended your access to the family" if is_removed else "You have left the family"
    return Mail(
        to=email,
        subject="Your copy of your Porchlight records",
        body=(
            f"{opening} in Porchlight.\n\n"
            "We have kept a copy of everything you could see there, including messages, photos and expenses. "
            f"Open the app to download it by {expiry_date}. After that, it is deleted.\n"
        ),
    )


def build_family_notice_mail(email: str, *, due_date: str) -> Mail:
    return Mail(
        to=email,
        subject=f"Your family in Porchlight will be deleted on {due_date}",
        body=(
            f"The owner has asked to delete your family in Porchlight. This will happen on {due_date}, "
            "unless they cancel.\n\n"
            "Until then everything works as usual. To keep a copy of the records, open the app and choose "
            "Account, then Export your data.\n"
        ),
    )


def build_family_kept_mail(email: str) -> Mail:
    return Mail(
        to=email,
        subject="Your family in Porchlight will not be deleted",
        body="The owner has cancelled the deletion of your family in Porchlight. Everything stays as it is.\n",
    )


def build_family_deleted_mail(email: str) -> Mail:
    return Mail(
        to=email,
        subject="Your family in Porchlight has been deleted",
        body="Your family in Porchlight has been deleted, with all its records and files.\n",
    )


def build_deletion_received_mail(email: str, *, due_date: str) -> Mail:
    return Mail(
        to=email,
        subject="We have your request to delete your Porchlight account",
        body=(
            f"Your Porchlight account will be deleted on {due_date}. We will email you when it is done.\n\n"
            "Until then you can export your data or change your mind. Both are in the app, under Account.\n"
        ),
    )


def build_account_deleted_mail(email: str) -> Mail:
    return Mail(
        to=email,
        subject="Your Porchlight account has been deleted",
        body=(
            "Your Porchlight account has been deleted, with your name, email address and phone number.\n\n"
            'Anything you added to a family that still exists stays there, labelled "Former member".\n'
        ),
    )
