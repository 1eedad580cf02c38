"""The check-digit algorithms of tracking numbers. Each takes the number with its check digit."""

from collections.abc import Iterable
from itertools import cycle


def _sum_weighted(digits: str, weights: Iterable[int]) -> int:
    return sum(int(digit) * weight for digit, weight in zip(digits, cycle(weights), strict=False))


def is_valid_gs1(number: str) -> bool:
    """Modulo 10 with weights 3 and 1 from the right: USPS, Canada Post, FedEx Ground."""
    return _sum_weighted(number[::-1], (1, 3)) % 10 == 0


def is_valid_luhn(number: str) -> bool:
    products = (int(digit) * (1 + index % 2) for index, digit in enumerate(reversed(number)))
    return sum(product // 10 + product % 10 for product in products) % 10 == 0


def is_valid_ups(number: str) -> bool:
    """Modulo 10 with weights 1 and 2 from the left, where A is 2, B is 3 and so on."""
    digits = "".join(c if c.isdigit() else str((ord(c) - 63) % 10) for c in number[:-1])
    return str(-_sum_weighted(digits, (1, 2)) % 10) == number[-1]


def is_valid_fedex_express(number: str) -> bool:
    return _sum_weighted(number[-2::-1], (1, 3, 7)) % 11 % 10 == int(number[-1])


def is_valid_mod7(number: str) -> bool:
    return int(number[:-1]) % 7 == int(number[-1])


def is_valid_s10(number: str) -> bool:
    """The Universal Postal Union's standard for international items."""
    remainder = 11 - _sum_weighted(number[:-1], (8, 6, 4, 2, 3, 5, 9, 7)) % 11
    return {10: 0, 11: 5}.get(remainder, remainder) == int(number[-1])
