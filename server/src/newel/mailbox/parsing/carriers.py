"""The carriers that the parser knows, by the names and domains that they use."""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class Carrier:
    # The app builds tracking links from this name.
    name: str
    name_pattern: re.Pattern[str]
    domains: tuple[str, ...]


def _define_carrier(name: str, name_pattern: str, *domains: str) -> Carrier:
    return Carrier(name, re.compile(rf"(?<![\w-])(?:{name_pattern})(?!\w)", re.I), domains)


# A freight division precedes its parent, whose name it contains.
CARRIERS = (
    _define_carrier("FedEx Freight", r"fed ?ex freight", "fedexfreight.com"),
    _define_carrier("TForce Freight", r"t-?force|ups freight", "tforcefreight.com"),
    _define_carrier("UPS", r"(?-i:UPS)|united parcel service", "ups.com"),
    _define_carrier("FedEx", r"fed ?ex|federal express", "fedex.com"),
    _define_carrier("USPS", r"usps|(?:u\.?s\.?|united states) postal service", "usps.com"),
    _define_carrier("DHL", r"dhl", "dhl.com", "dhl.de", "dhl.co.uk", "dhlecommerce.com"),
    _define_carrier(
        "Amazon", r"amazon (?:logistics|shipping)|amzl|(?:(?<=via )|(?<=carrier: ))amazon",
        "track.amazon.com",
    ),
    _define_carrier("OnTrac", r"ontrac|lasership", "ontrac.com", "lasership.com"),
    _define_carrier(
        "Canada Post", r"canada post", "canadapost.ca", "canadapost-postescanada.ca",
        "canadapost.postescanada.ca",
    ),
    _define_carrier("Royal Mail", r"royal mail", "royalmail.com"),
    _define_carrier("Parcelforce", r"parcelforce", "parcelforce.com", "parcelforce.co.uk"),
    _define_carrier("Purolator", r"purolator", "purolator.com"),
    _define_carrier("Canpar", r"canpar", "canpar.com"),
    _define_carrier("Evri", r"evri", "evri.com", "myhermes.co.uk"),
    _define_carrier("DPD", r"dpd", "dpd.com", "dpd.co.uk", "dpdlocal.co.uk", "dpd.de"),
    _define_carrier("GLS", r"(?-i:GLS)", "gls-group.eu", "gls-group.com", "gls-us.com"),
    _define_carrier("Yodel", r"yodel", "yodel.co.uk"),
    _define_carrier("Australia Post", r"australia post|auspost", "auspost.com.au"),
    _define_carrier("Spee-Dee", r"spee-dee", "speedeedelivery.com"),
    _define_carrier("Old Dominion", r"old dominion|odfl", "odfl.com"),
    _define_carrier("XPO", r"xpo", "xpo.com"),
    _define_carrier("RXO", r"rxo", "rxo.com"),
    _define_carrier("Estes", r"estes(?! park)", "estes-express.com"),
    _define_carrier("Saia", r"saia", "saia.com"),
    _define_carrier("R+L Carriers", r"r ?[+&] ?l(?: carriers)?|rl carriers", "rlcarriers.com"),
    _define_carrier("ABF Freight", r"abf|arcbest", "arcb.com", "abf.com"),
    _define_carrier("Southeastern Freight", r"southeastern freight|sefl", "sefl.com"),
    _define_carrier("Averitt", r"averitt", "averitt.com", "averittexpress.com"),
    _define_carrier("Dayton Freight", r"dayton freight", "daytonfreight.com"),
    _define_carrier("AAA Cooper", r"aaa cooper", "aaacooper.com"),
    _define_carrier("Pitt Ohio", r"pitt ohio", "pittohio.com"),
    _define_carrier("A. Duie Pyle", r"duie pyle", "aduiepyle.com"),
    _define_carrier("Central Transport", r"central transport", "centraltransport.com"),
    _define_carrier("Pilot Freight", r"pilot (?:freight|delivers)", "pilotdelivers.com"),
    _define_carrier("CEVA", r"ceva", "cevalogistics.com"),
    _define_carrier("AIT", r"ait (?:worldwide|home delivery)", "aitworldwide.com"),
    _define_carrier("J.B. Hunt", r"j\.? ?b\.? hunt", "jbhunt.com"),
)  # fmt: skip


def find_named_carrier(text: str) -> Carrier | None:
    """Returns the carrier that `text` names first."""
    matches = [(carrier.name_pattern.search(text), carrier) for carrier in CARRIERS]
    positions = [(match.start(), carrier) for match, carrier in matches if match]
    return min(positions, key=lambda position: position[0])[1] if positions else None


def find_domain_carrier(host: str) -> Carrier | None:
    for carrier in CARRIERS:
        if any(host == domain or host.endswith(f".{domain}") for domain in carrier.domains):
            return carrier
    return None
