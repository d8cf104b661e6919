title:
  en: When to spray
  hi: छिड़काव कब करें
  ta: மருந்து தெளிக்க ஏற்ற நேரம்
suitable:
  en: The weather at {field} suits spraying {time}.
  hi: '{field}: {time} मौसम छिड़काव के लिए ठीक है।'
  ta: '{field} பகுதியில் {time} மருந்து தெளிக்க வானிலை ஏற்றது.'
later:
  en: The next good time is {time}.
  hi: अगला अच्छा समय {time} है।
  ta: அடுத்த ஏற்ற நேரம் {time}.
no_day:
  en: No day of that week suits spraying.
  hi: उसके बाद हफ़्ते भर कोई दिन छिड़काव लायक नहीं है।
  ta: அந்த வாரத்தில் தெளிக்க ஏற்ற நாள் இல்லை.
window:
  en: 'from {start} to {end}'
  hi: '{start} से {end} तक'
  ta: '{start} முதல் {end} வரை'
hour:
  morning:
    en: '{hour} in the morning'
    hi: सुबह {hour} बजे
    ta: காலை {hour} மணி
  afternoon:
    en: '{hour} in the afternoon'
    hi: दोपहर {hour} बजे
    ta: மதியம் {hour} மணி
  evening:
    en: '{hour} in the evening'
    hi: शाम {hour} बजे
    ta: மாலை {hour} மணி
refusal:
  rain:
    en: Do not spray at {field} {day}, as {rain} of rain is expected.
    hi: '{field}: {day} छिड़काव न करें, {rain} बारिश का अनुमान है।'
    ta: '{field} பகுதியில் {day} தெளிக்க வேண்டாம், {rain} மழை எதிர்பார்க்கப்படுகிறது.'
  wind:
    en: Do not spray at {field} {day}, as the wind is {wind} kilometres an hour.
    hi: '{field}: {day} छिड़काव न करें, हवा {wind} किलोमीटर प्रति घंटा है।'
    ta: '{field} பகுதியில் {day} தெளிக்க வேண்டாம், காற்று மணிக்கு {wind} கிலோமீட்டர்.'
  humidity:
    en: Do not spray at {field} {day}, as the humidity is {humidity} percent.
    hi: '{field}: {day} छिड़काव न करें, हवा में नमी {humidity} प्रतिशत है।'
    ta: '{field} பகுதியில் {day} தெளிக்க வேண்டாம், ஈரப்பதம் {humidity} சதவீதம்.'
  unknown:
    en: The forecast is incomplete, so I cannot say that spraying is safe {day}.
    hi: मौसम की जानकारी अधूरी है, इसलिए {day} छिड़काव ठीक रहेगा यह नहीं कह सकती।
    ta: வானிலை விவரம் முழுமையாக இல்லை, அதனால் {day} தெளிக்கலாம் என்று சொல்ல முடியாது.
  daylight_wind:
    en: Do not spray at {field} {day}, as the daylight hours are too windy.
    hi: '{field}: {day} छिड़काव न करें, दिन में हवा तेज़ रहेगी।'
    ta: '{field} பகுதியில் {day} தெளிக்க வேண்டாம், பகலில் காற்று அதிகம்.'
  daylight_humidity:
    en: Do not spray at {field} {day}, as the daylight hours are too humid.
    hi: '{field}: {day} छिड़काव न करें, दिन में हवा में नमी ज़्यादा रहेगी।'
    ta: '{field} பகுதியில் {day} தெளிக்க வேண்டாம், பகலில் ஈரப்பதம் அதிகம்.'
  storm:
    en: Do not spray at {field} {day}, as a storm is expected.
    hi: '{field}: {day} छिड़काव न करें, आँधी का अनुमान है।'
    ta: '{field} பகுதியில் {day} தெளிக்க வேண்டாம், சூறைக்காற்று எதிர்பார்க்கப்படுகிறது.'
  frost:
    en: Do not spray at {field} {day}, as a spray can burn leaves after a frost.
    hi: '{field}: {day} छिड़काव न करें, पाले के बाद दवा से पत्ते झुलस सकते हैं।'
    ta: '{field} பகுதியில் {day} தெளிக்க வேண்டாம், உறைபனிக்குப் பின் மருந்து இலையைக் கருக்கலாம்.'
  heat:
    en: Do not spray at {field} {day}, as a spray can burn leaves in that heat.
    hi: '{field}: {day} छिड़काव न करें, इतनी गर्मी में दवा से पत्ते झुलस सकते हैं।'
    ta: '{field} பகுதியில் {day} தெளிக்க வேண்டாம், கடும் வெயிலில் மருந்து இலையைக் கருக்கலாம்.'
  over:
    en: No good daylight hours for spraying remain at {field} {day}.
    hi: '{field}: {day} दिन में छिड़काव लायक समय नहीं बचा है।'
    ta: '{field} பகுதியில் {day} பகலில் தெளிக்க ஏற்ற நேரம் இல்லை.'
rule:
  en: Spray only with wind under {wind} kilometres an hour, humidity under {humidity} percent and {hours} dry hours after it.
  hi: छिड़काव तभी करें जब हवा {wind} किलोमीटर प्रति घंटा से कम, नमी {humidity} प्रतिशत से कम हो और {hours} घंटे बारिश न हो।
  ta: காற்று மணிக்கு {wind} கிலோமீட்டருக்கும் ஈரப்பதம் {humidity} சதவீதத்துக்கும் குறைவாக, அடுத்த {hours} மணி நேரம் மழை இல்லாதபோது மட்டும் தெளியுங்கள்.
verdict:
  suitable:
    en: Good to spray
    hi: छिड़काव कर सकते हैं
    ta: தெளிக்கலாம்
  rain:
    en: 'No: rain'
    hi: 'नहीं: बारिश'
    ta: 'வேண்டாம்: மழை'
  wind:
    en: 'No: too windy'
    hi: 'नहीं: तेज़ हवा'
    ta: 'வேண்டாம்: அதிகக் காற்று'
  humidity:
    en: 'No: too humid'
    hi: 'नहीं: ज़्यादा नमी'
    ta: 'வேண்டாம்: அதிக ஈரப்பதம்'
  storm:
    en: 'No: storm'
    hi: 'नहीं: आँधी'
    ta: 'வேண்டாம்: சூறைக்காற்று'
  frost:
    en: 'No: frost'
    hi: 'नहीं: पाला'
    ta: 'வேண்டாம்: உறைபனி'
  heat:
    en: 'No: too hot'
    hi: 'नहीं: तेज़ गर्मी'
    ta: 'வேண்டாம்: கடும் வெயில்'
  over:
    en: 'No: too late'
    hi: 'नहीं: समय निकल गया'
    ta: 'வேண்டாம்: நேரம் கடந்தது'
  unknown:
    en: Not known
    hi: जानकारी नहीं
    ta: தெரியவில்லை
time_of_day:
  en: Spray in calm air, in the morning once the dew has dried, or in the late afternoon. Avoid the midday sun, and on a crop in flower spray only in the evening.
  hi: हवा शांत हो तब, सुबह ओस सूखने के बाद या दिन ढले छिड़कें। दोपहर की तेज़ धूप से बचें, और फूल वाली फसल पर सिर्फ़ शाम को छिड़कें।
  ta: காற்று இல்லாதபோது, காலையில் பனி உலர்ந்த பின் அல்லது மாலையில் தெளியுங்கள். உச்சி வெயில் வேண்டாம்; பூத்த பயிருக்கு மாலையில் மட்டும் தெளியுங்கள்.
