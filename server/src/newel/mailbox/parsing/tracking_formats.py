"""Recognizes a tracking number's carrier from its shape and check digit."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from newel.mailbox.parsing.checksums import (
    is_valid_fedex_express,
    is_valid_gs1,
    is_valid_luhn,
    is_valid_mod7,
    is_valid_s10,
    is_valid_ups,
)


@dataclass(frozen=True)
class TrackingFormat:
    # None for a format that does not identify its carrier.
    carrier_name: str | None
    # Its first group, if it has one, is the part that `is_checksum_valid` receives.
    pattern: str
    is_checksum_valid: Callable[[str], bool] | None = None
    # True if no order, phone or product number has this shape, so that it needs no label.
    is_distinctive: bool = False

    def has_shape(self, number: str) -> bool:
        return re.fullmatch(self.pattern, number, re.ASCII) is not None

    def is_valid(self, number: str) -> bool:
        match = re.fullmatch(self.pattern, number, re.ASCII)
        if match is None or self.is_checksum_valid is None:
            return match is not None
        return self.is_checksum_valid(match[match.lastindex or 0])


TRACKING_FORMATS = (
    TrackingFormat("UPS", r"1Z([0-9A-Z]{16})", is_valid_ups, is_distinctive=True),
    TrackingFormat("Amazon", r"TB[ACM]\d{12}", is_distinctive=True),
    TrackingFormat("USPS", r"(?:420\d{5}(?:\d{4})?)?(9[1-5]\d{20})", is_valid_gs1, True),
    TrackingFormat("USPS", r"(?:420\d{5})?(9[1-5]\d{24})", is_valid_gs1, is_distinctive=True),
    TrackingFormat("USPS", r"[A-Z]{2}(\d{9})US", is_valid_s10, is_distinctive=True),
    TrackingFormat("Royal Mail", r"[A-Z]{2}(\d{9})GB", is_valid_s10, is_distinctive=True),
    TrackingFormat("Canada Post", r"[A-Z]{2}(\d{9})CA", is_valid_s10, is_distinctive=True),
    TrackingFormat("Australia Post", r"[A-Z]{2}(\d{9})AU", is_valid_s10, is_distinctive=True),
    TrackingFormat(None, r"[A-Z]{2}(\d{9})[A-Z]{2}", is_valid_s10),
    TrackingFormat("OnTrac", r"[CD]\d{14}", is_valid_ups),
    TrackingFormat("OnTrac", r"1LS[0-9A-Z]{12,13}(?:-?1)?", is_distinctive=True),
    TrackingFormat("OnTrac", r"L[AEHINX][1-3]\d{7}"),
    TrackingFormat("Yodel", r"J?JD0002\d{12}", is_distinctive=True),
    TrackingFormat("DHL", r"J(?:JD|VGL)\d{9,20}", is_distinctive=True),
    TrackingFormat("DHL", r"GM[0-9A-Z]{16,20}"),
    TrackingFormat("DHL", r"0034\d{16}", is_valid_gs1),
    TrackingFormat("FedEx", r"96\d{5}(\d{15})", is_valid_gs1, is_distinctive=True),
    TrackingFormat("FedEx", r"(?:1[01]|96)\d{18}(\d{14})", is_valid_fedex_express, True),
    TrackingFormat("FedEx", r"3\d{15}(\d{12})\d{4}", is_valid_fedex_express),
    TrackingFormat("FedEx", r"\d{12}", is_valid_fedex_express),
    TrackingFormat("FedEx", r"\d{15}", is_valid_gs1),
    TrackingFormat("FedEx", r"\d\d(\d{16})", is_valid_gs1),
    TrackingFormat("USPS", r"\d{20}", is_valid_gs1),
    TrackingFormat("USPS", r"(7\d{19})", lambda number: is_valid_gs1(f"91{number}")),
    TrackingFormat("Canada Post", r"\d{16}", is_valid_gs1),
    TrackingFormat("Old Dominion", r"(?:0[2-9]|7[78]|80)\d{9}", is_valid_luhn),
    TrackingFormat("DHL", r"\d{10,11}", is_valid_mod7),
    TrackingFormat("UPS", r"[AHJKTV](\d{10})", is_valid_ups),
    TrackingFormat("Purolator", r"[0-5]\d{11}", is_valid_luhn),
    TrackingFormat("Canpar", r"[CDKLSUXZ]\d{21}"),
    TrackingFormat("Spee-Dee", r"SP\d{18}"),
    TrackingFormat("Evri", r"[HT][0-9A-Z]{5}\d{10}"),
)

# Shapes that many other numbers share: they count only where the message names the carrier.
AMBIGUOUS_FORMATS = (
    TrackingFormat("Amazon", r"[ACF]\d{10}"),
    TrackingFormat("DHL", r"\d{14}"),
    TrackingFormat("Purolator", r"[A-Z]{3}\d{9}"),
    TrackingFormat("GLS", r"\d{11,12}"),
    TrackingFormat("DPD", r"\d{14}[0-9A-Z]?|\d{27}[0-9A-Z]"),
)


def find_valid_format(number: str) -> TrackingFormat | None:
    return next((entry for entry in TRACKING_FORMATS if entry.is_valid(number)), None)


def find_distinctive_format(number: str) -> TrackingFormat | None:
    """Returns the format that only `number`'s carrier uses, whatever its check digit."""
    formats = (entry for entry in TRACKING_FORMATS if entry.is_distinctive)
    return next((entry for entry in formats if entry.has_shape(number)), None)


def list_carrier_formats(carrier_name: str) -> list[TrackingFormat]:
    formats = (*TRACKING_FORMATS, *AMBIGUOUS_FORMATS)
    return [entry for entry in formats if entry.carrier_name == carrier_name]


def is_carrier_number(number: str, carrier_name: str) -> bool:
    return any(entry.is_valid(number) for entry in list_carrier_formats(carrier_name))
