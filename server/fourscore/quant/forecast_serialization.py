"""A trained model as a NumPy .npz archive of plain arrays, which loads without pickle."""

import io
from dataclasses import asdict, fields

import numpy as np

from fourscore.quant.features import FEATURE_NAMES
from fourscore.quant.forecast import ForecastModel
from fourscore.quant.forecast_calibration import Calibration
from fourscore.quant.forecast_signals import FeatureScaler, Network


class IncompatibleModelError(ValueError):
    """The archive was trained on other features than this code computes."""


def serialize_model(model: ForecastModel) -> bytes:
    archive = io.BytesIO()
    np.savez(
        archive,
        allow_pickle=False,
        feature_names=FEATURE_NAMES,
        feature_mean=model.network.scaler.mean,
        feature_deviation=model.network.scaler.deviation,
        hidden_weights=model.network.hidden_weights,
        hidden_biases=model.network.hidden_biases,
        output_weights=model.network.output_weights,
        output_bias=model.network.output_bias,
        **asdict(model.calibration),
    )
    return archive.getvalue()


def deserialize_model(content: bytes) -> ForecastModel:
    with np.load(io.BytesIO(content), allow_pickle=False) as archive:
        if tuple(archive["feature_names"]) != FEATURE_NAMES:
            raise IncompatibleModelError(
                "the model's feature_names differ from FEATURE_NAMES; train a new model"
            )
        return ForecastModel(
            network=Network(
                scaler=FeatureScaler(archive["feature_mean"], archive["feature_deviation"]),
                hidden_weights=archive["hidden_weights"],
                hidden_biases=archive["hidden_biases"],
                output_weights=archive["output_weights"],
                output_bias=float(archive["output_bias"]),
            ),
            calibration=Calibration(
                **{field.name: float(archive[field.name]) for field in fields(Calibration)}
            ),
        )
