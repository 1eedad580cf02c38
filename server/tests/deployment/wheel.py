"""Builds the wheel and installs it in a virtual environment outside the checkout."""

import sys
import sysconfig
import venv
from importlib.metadata import Distribution, distribution
from pathlib import Path

from packaging.requirements import Requirement

from tests.deployment.programs import run_command

SERVER_DIRECTORY = Path(__file__).parents[2]


async def install_wheel(directory: Path) -> Path:
    """Install the wheel under `directory`, and return the path of its `newel` executable."""
    await run_command(
        "poetry", "build", "--format", "wheel", "--output", directory, cwd=SERVER_DIRECTORY
    )
    environment = directory / "venv"
    venv.create(environment, symlinks=True)
    pip = [sys.executable, "-m", "pip", "--python", environment / "bin" / "python"]
    await run_command(*pip, "install", "--no-deps", "--no-index", _find_wheel(directory))
    _link_dependencies(Path(sysconfig.get_path("purelib", vars={"base": environment})))
    return environment / "bin" / "newel"


def _find_wheel(directory: Path) -> Path:
    [wheel] = directory.glob("*.whl")
    return wheel


def _link_dependencies(site_directory: Path) -> None:
    """Link the installed packages that the wheel requires, so that no dev dependency imports."""
    [wheel] = Distribution.discover(name="newel", path=[str(site_directory)])
    for dependency in _list_dependencies(wheel):
        for name in {file.parts[0] for file in dependency.files} - {"..", "__pycache__"}:
            if not (site_directory / name).exists():
                (site_directory / name).symlink_to(dependency.locate_file(name))


def _list_dependencies(root: Distribution) -> list[Distribution]:
    dependencies: dict[str, Distribution] = {}
    pending = [(root, set())]
    while pending:
        package, extras = pending.pop()
        for requirement in map(Requirement, package.requires or []):
            if str(requirement) not in dependencies and _is_required(requirement, extras):
                dependencies[str(requirement)] = distribution(requirement.name)
                pending.append((dependencies[str(requirement)], requirement.extras))
    return list(dependencies.values())


def _is_required(requirement: Requirement, extras: set[str]) -> bool:
    marker = requirement.marker
    return marker is None or any(marker.evaluate({"extra": extra}) for extra in {"", *extras})
