"""Finds dates in text and resolves them against the day that the message was sent."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
WEEKDAYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
SATURDAY = 5
# A date without a year is at most this far before the message; otherwise it is ahead.
MAX_DAYS_BEHIND = 60
MAX_PLAUSIBLE_DAYS_AHEAD = 180

MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?"
)
FULL_WEEKDAY = r"(?:mon|tues|wednes|thurs|fri|satur|sun)day"
WEEKDAY = rf"(?:{FULL_WEEKDAY}|mon|tues?|wed|thu(?:rs?)?|fri|sat|sun)\b\.?"
ORDINAL = r"(?:st|nd|rd|th)"
DAY = rf"\d{{1,2}}{ORDINAL}?\b(?!:\d|\s?[ap]\.?m\b)"
RANGE_SEPARATOR = r"\s?(?:-|to|and|through|thru|until|or)\s?"
DATE = re.compile(
    rf"""\b(?:(?:today|tomorrow)\W{{1,3}})?(?:{WEEKDAY}[,\s-]{{0,3}}(?:the\s)?)?(?:
        (?P<iso>20\d\d[-/]\d\d[-/]\d\d)(?!\d)
      | (?<![\d/.$-])(?P<numeric>\d{{1,2}}(?P<separator>[/.-])\d{{1,2}}(?P=separator)(?:20)?\d\d)\b
      | (?<![\d/])(?P<short_numeric>(?!24/7)\d{{1,2}}/\d{{1,2}})(?![\d/"]|\s?(?:in\b|inch|-in))
      | (?:{DAY}(?:{RANGE_SEPARATOR}))?
        (?P<day_before>{DAY})(?:\sof)?[\s-](?P<month_after>{MONTH})(?!\s{DAY})
        (?:,?[\s-](?P<year_after>20\d\d)\b)?
      | (?P<month_before>{MONTH})\s?(?:the\s)?(?P<day_after>{DAY})
        (?:(?:{RANGE_SEPARATOR})(?P<last_day>{DAY})(?!/|\s{MONTH}|\s?-\s?\d))?
        (?:,?\s(?P<year>20\d\d)\b)?
    )
    | \b(?P<relative>today|tonight|tomorrow|this\s(?:morning|afternoon|evening))\b
    | \b(?P<weekday>{FULL_WEEKDAY}|(?<=arriving\s){WEEKDAY}|(?<=arrives\s){WEEKDAY})(?!s)
      (?:,?\sthe\s(?P<day_of_month>\d{{1,2}}){ORDINAL})?
    | \b(?:\d{{1,2}}\s?(?:-|to)\s?)?(?P<count>\d{{1,3}})\s
      (?P<unit>(?:business|working)\sdays?|days?|weeks?)\b
    """,
    re.IGNORECASE | re.VERBOSE | re.ASCII,
)
RANGE_GAP = re.compile(rf",?{RANGE_SEPARATOR}", re.IGNORECASE)


@dataclass(frozen=True)
class DateMention:
    start: int
    end: int
    value: date
    # "In 3-5 business days", which is less exact than a named day.
    is_duration: bool
    # "Today" or "Monday", which depends on the day that the message was sent.
    is_relative: bool


def find_dates(text: str, sent_on: date, *, is_day_first: bool) -> list[DateMention]:
    """Returns the dates in `text` in order. A range is one mention, with its last day."""
    mentions: list[DateMention] = []
    for match in DATE.finditer(text):
        value = _resolve_date(match, sent_on, is_day_first)
        if value is None:
            continue
        start = match.start()
        if mentions and RANGE_GAP.fullmatch(text[mentions[-1].end : start]):
            first_day = mentions.pop()
            start = first_day.start
            if match["weekday"] and value < first_day.value:
                value += timedelta(weeks=1)
        is_relative = bool(match["relative"] or match["weekday"])
        mentions.append(DateMention(start, match.end(), value, bool(match["unit"]), is_relative))
    return mentions


def _resolve_date(match: re.Match[str], sent_on: date, is_day_first: bool) -> date | None:
    if match["iso"]:
        year, month, day = map(int, re.split(r"\D", match["iso"]))
        return _build_date(year, month, day, sent_on)
    if numeric := match["numeric"] or match["short_numeric"]:
        return _resolve_numeric_date(numeric, sent_on, is_day_first)
    if month_name := match["month_before"] or match["month_after"]:
        day_text = match["last_day"] or match["day_after"] or match["day_before"]
        year_text = match["year"] or match["year_after"]
        month = MONTHS.index(month_name[:3].lower()) + 1
        day = int(re.sub(r"\D", "", day_text))
        return _build_date(int(year_text) if year_text else None, month, day, sent_on)
    if match["relative"]:
        return sent_on + timedelta(days=1 if match["relative"].lower() == "tomorrow" else 0)
    if match["day_of_month"]:
        day = int(match["day_of_month"])
        return sent_on + relativedelta(months=0 if day >= sent_on.day else 1, day=day)
    if match["weekday"]:
        # On a Friday, "Friday" is next week's: a message about the same day says "today".
        return sent_on + relativedelta(days=1, weekday=WEEKDAYS.index(match["weekday"][:3].lower()))
    return _add_duration(sent_on, int(match["count"]), match["unit"].lower())


def _resolve_numeric_date(text: str, sent_on: date, is_day_first: bool) -> date | None:
    """Reads `text` in the sender's order, unless only the other order is a plausible date."""
    first, second, *years = map(int, re.split(r"\D", text))
    year = 2000 + years[0] % 100 if years else None
    readings = [
        _build_date(year, first, second, sent_on),
        _build_date(year, second, first, sent_on),
    ]
    if is_day_first or "." in text:
        readings.reverse()
    dates = [reading for reading in readings if reading]
    plausible = [
        value
        for value in dates
        if -MAX_DAYS_BEHIND <= (value - sent_on).days <= MAX_PLAUSIBLE_DAYS_AHEAD
    ]
    return next(iter(plausible or dates), None)


def _build_date(year: int | None, month: int, day: int, sent_on: date) -> date | None:
    for candidate_year in [year] if year else range(sent_on.year - 1, sent_on.year + 2):
        try:
            value = date(candidate_year, month, day)
        except ValueError:
            continue
        if year or (sent_on - value).days <= MAX_DAYS_BEHIND:
            return value
    return None


def _add_duration(start: date, count: int, unit: str) -> date:
    if unit.startswith("week"):
        return start + timedelta(weeks=count)
    if unit.startswith("day"):
        return start + timedelta(days=count)
    value = start
    for _ in range(count):
        value += timedelta(days=1)
        while value.weekday() >= SATURDAY:
            value += timedelta(days=1)
    return value
