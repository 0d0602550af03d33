from datetime import UTC, datetime


def parse_ist(text):
    """Parse `2027-03-02 10:00` as Indian Standard Time."""
    return datetime.fromisoformat(f"{text}+05:30").astimezone(UTC)
