en: |
  hello
  hi
  hey there
  good morning
  are you there
  can you hear me
  who are you
  what can you do
  help
  what can I ask you
  how are you
  I have a question
hi_latn: |
  namaste
  namaskar
  ram ram ji
  aap kaun ho
  aap kya kar sakte ho
  madad chahiye
  kaise ho
hi: |
  नमस्ते
  नमस्कार
  राम राम
  हेलो
  आप कौन हैं
  आप क्या क्या बता सकती हैं
  मेरी मदद करो
  आवाज़ आ रही है
ta: |
  வணக்கம்
  ஹலோ
  நீங்கள் யார்
  உங்களிடம் என்ன கேட்கலாம்
  உதவி வேண்டும்
  நான் பேசுவது கேட்குதா
ta_latn: |
  vanakkam
  neenga yaaru
  udhavi venum
  eppadi irukeenga
