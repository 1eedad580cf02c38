"""Classification of a notice's hazard and product type."""

import re

from newel.recalls.cpsc import Notice
from newel.recalls.facts import HazardCategory

# The first rule that matches wins, so specific rules precede general ones.
_HAZARD_RULES = {
    HazardCategory.ALARM_FAILURE: r"fail\w* to (?:alert|alarm|sound|detect|warn)|not sound",
    HazardCategory.CARBON_MONOXIDE: r"carbon monoxide|\bco (?:poison|hazard)",
    HazardCategory.EXPLOSION: r"explo[sd]",
    HazardCategory.GAS_LEAK: r"gas (?:can |to )?leak|leak gas",
    HazardCategory.FIRE: r"\bfires?\b(?! (?:alarm|extinguisher|sprinkler))|ignit",
    HazardCategory.SHOCK: r"shock|electrocut",
    HazardCategory.BURN: r"\bburns?\b|scald",
    HazardCategory.LACERATION: r"lacerat|amputat",
    HazardCategory.TIP_OVER: r"tip[- ]?over",
    HazardCategory.ENTRAPMENT: r"entrap|strangul",
    HazardCategory.IMPACT: r"impact|projectile|struck|strik",
    HazardCategory.FALL: r"\bfall",
    HazardCategory.INJURY: r"injur",
}
_PRODUCT_RULES = {
    "Dishwasher": r"dishwasher",
    "Pressure washer": r"(?:pressure|power) washer",
    "Washer": r"washer|washing machine|laundry",
    "Dryer": r"(?<!hair )dryer",
    "Refrigerator or freezer": r"refrigerator|freezer|ice maker|wine cooler",
    "Range hood": r"\bhoods?\b",
    "Microwave": r"microwave",
    "Countertop appliance": r"fryer|toaster|coffee|blender|cooker|kettle",
    "Fireplace or heating stove": r"fireplace|(?:pellet|wood|burning) stove|gas log",
    "Range, oven or cooktop": r"\branges?\b|\bovens?\b|cooktop|\bstoves?\b",
    "Water heater": r"water heater",
    "Boiler": r"boiler",
    "Furnace": r"furnace",
    "Air conditioner or heat pump": r"air[- ]condition|heat pump|air handler",
    "Dehumidifier": r"dehumidifier",
    "Humidifier or air purifier": r"humidifier|air (?:purifier|cleaner)",
    "Thermostat": r"thermostat",
    "Heater": r"heater",
    "Fan": r"\bfans?\b",
    "Alarm or detector": r"alarm|detector",
    "Fire protection": r"extinguisher|sprinkler",
    "Generator": r"generator",
    "Garage door opener": r"garage door",
    "Lawn and garden equipment": r"mower|tractor|blower|thrower|trimmer|tiller|splitter|chain ?saw",
    "Power tool": r"\bsaws?\b|drill|nailer|sander|grinder|compressor|router",
    "Lighting": r"light|lamp|chandelier|sconce|bulb",
    "Electrical equipment": r"breaker|outlet|switch|\bcords?\b|power strip|surge|dimmer|gfci",
    "Plumbing": r"toilet|faucet|shower|\bpumps?\b|valve",
}
_DEFAULT_PRODUCT_TYPE = "Home product"


def classify_hazard(notice: Notice) -> HazardCategory:
    for text in (notice.title, " ".join(hazard.name for hazard in notice.hazards)):
        for category, pattern in _HAZARD_RULES.items():
            if re.search(pattern, text, re.I):
                return category
    return HazardCategory.OTHER


def classify_product(notice: Notice) -> str:
    for text in (" ".join(product.name for product in notice.products), notice.title):
        for product_type, pattern in _PRODUCT_RULES.items():
            if re.search(pattern, text, re.I):
                return product_type
    return next((item.type for item in notice.products if item.type), _DEFAULT_PRODUCT_TYPE)
