meaning:
  en: Flashing for 4 seconds and then staying lit means that a tyre is low, leaking, overfilled or too hot. Driving on it can burst it. Let a hot tyre cool before you go on.
  hi: बत्ती 4 सेकंड जल-बुझकर लगातार जलने लगे, तो किसी टायर में हवा कम है, निकल रही है, ज़्यादा है या टायर बहुत गरम है। चलाते रहने से वह फट सकता है। आगे बढ़ने से पहले गरम टायर को ठंडा होने दें।
